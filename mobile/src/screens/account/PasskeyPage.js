// The web page that a phone opens to use or add a passkey.
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Missing } from '../../components/shell/Missing';
import { Button, Failure, Placeholder, Screen } from '../../components/ui';
import { passkeyPage } from '../../lib/passkeys';

export function PasskeyPage({ route: { params } }) {
  const { t } = useTranslation('account');
  const ceremony = useMutation({ mutationFn: () => passkeyPage.run(params) });
  return (
    <Screen modal>
      {passkeyPage && params?.code_challenge ? (
        <Placeholder
          icon="finger-print"
          title={t('passkeyPage.title', { context: passkeyPage.purpose })}
          message={t('passkeyPage.message')}
        >
          <Button title={t('continue')} busy={ceremony.isPending} onPress={() => ceremony.mutate()} />
        </Placeholder>
      ) : (
        <Missing />
      )}
      <Failure error={ceremony.error} />
    </Screen>
  );
}
