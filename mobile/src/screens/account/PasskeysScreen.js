import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { valleyDate } from '#core/valley/time.js';
import {
  Button,
  ConfirmDialog,
  Failure,
  IconButton,
  Loaded,
  Placeholder,
  RowCard,
  Screen,
  Stack,
  toast,
} from '../../components/ui';
import { formatDate } from '../../lib/format';
import { passkeysSupported } from '../../lib/passkeys';
import { useOffline } from '../../stores/connection';
import { useAddPasskey, usePasskeys, useRemovePasskey } from '../../data/passkeys';

const dayOf = (instant) => formatDate(valleyDate(Date.parse(instant)), { dateStyle: 'medium' });

export function PasskeysScreen() {
  const { t } = useTranslation('account');
  const offline = useOffline();
  const [removing, setRemoving] = useState(null);
  const query = usePasskeys();
  const add = useAddPasskey({ onSuccess: (added) => added && toast(t('passkeys.added')) });
  const remove = useRemovePasskey({
    onSuccess() {
      setRemoving(null);
      toast(t('passkeys.removed'));
    },
  });

  const row = (passkey) => {
    const date = dayOf(passkey.createdAt);
    return (
      <RowCard
        key={passkey.id}
        icon="finger-print"
        title={t('passkeys.item', { date })}
        caption={
          passkey.lastUsedAt ? t('passkeys.used', { date: dayOf(passkey.lastUsedAt) }) : t('passkeys.unused')
        }
        end={
          <IconButton
            icon="trash-outline"
            color="dangerInk"
            label={t('passkeys.remove', { date })}
            disabled={offline}
            onPress={() => setRemoving(passkey)}
          />
        }
      />
    );
  };

  const footer = (
    <>
      <Failure error={passkeysSupported ? add.error : { message: t('passkeys.failed') }} />
      <Button
        icon="add"
        title={t('passkeys.add')}
        busy={add.isPending}
        disabled={offline || !passkeysSupported}
        onPress={() => add.mutate()}
      />
    </>
  );

  return (
    <Screen title={t('titles.passkeys')} footer={footer}>
      <Loaded query={query} shape="row">
        {(passkeys) =>
          passkeys.length ? (
            <Stack>{passkeys.map(row)}</Stack>
          ) : (
            <Placeholder
              icon="finger-print"
              title={t('passkeys.emptyTitle')}
              message={t('passkeys.emptyMessage')}
            />
          )
        }
      </Loaded>
      <ConfirmDialog
        danger
        visible={Boolean(removing)}
        title={t('passkeys.removeTitle')}
        message={t('passkeys.removeMessage')}
        confirmTitle={t('remove')}
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(removing.id)}
        onClose={() => setRemoving(null)}
      />
    </Screen>
  );
}
