import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, Loaded, RowCard, Screen, Section, Text, toast } from '../../components/ui';
import { formatMoment, formatMoney } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { useDeleteAccount, useDeletionPreview } from '../../data/account';

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const [asking, setAsking] = useState(false);
  const preview = useDeletionPreview();
  const deletion = useDeleteAccount({
    onSuccess() {
      navigation.popTo('Tabs', { screen: 'Home' });
      toast(t('deletion.done'));
    },
  });

  const row = ({ id, title, start, refund, forfeited }) => (
    <RowCard key={id} title={title} caption={formatMoment(start)}>
      <Text variant="label" color={forfeited ? 'dangerInk' : 'successInk'}>
        {t(`deletion.${(forfeited && 'noRefund') || (refund && 'refund') || 'noCharge'}`, {
          amount: formatMoney(forfeited || refund),
        })}
      </Text>
    </RowCard>
  );
  const disabled = useOffline() || !preview.data;

  return (
    <Screen
      title={t('titles.deleteAccount')}
      footer={
        <Button
          variant="danger"
          title={t('titles.deleteAccount')}
          disabled={disabled}
          onPress={() => setAsking(true)}
        />
      }
    >
      <Text>{t('deletion.erased')}</Text>
      <Section title={t('deletion.cancelled')}>
        <Loaded query={preview} shape="row">
          {({ bookings }) =>
            bookings.length ? bookings.map(row) : <Text color="softInk">{t('deletion.noBookings')}</Text>
          }
        </Loaded>
      </Section>
      <ConfirmDialog
        danger
        visible={asking}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage', {
          context: preview.data?.forfeited ? 'forfeit' : undefined,
          amount: formatMoney(preview.data?.forfeited ?? 0),
        })}
        confirmTitle={t('deletion.confirm')}
        cancelTitle={t('deletion.keep')}
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(preview.data.forfeited)}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
