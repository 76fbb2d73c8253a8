// The web page that a phone opens to use or add a passkey.
import { useTranslation } from 'react-i18next';
import { Missing } from '../../components/shell/Missing';
import { Button, Failure, Placeholder, Screen } from '../../components/ui';
import { passkeyPage } from '../../lib/passkeys';
import { usePasskeyPage } from '../../data/passkeys';

export function PasskeyPage({ route: { params } }) {
  const { t } = useTranslation('account');
  const ceremony = usePasskeyPage();
  if (!passkeyPage || !params?.code_challenge)
    return (
      <Screen modal>
        <Missing />
      </Screen>
    );

  const leave = () => passkeyPage.leave(ceremony.data, params.state);
  return (
    <Screen modal onBack={leave}>
      {ceremony.data ? (
        <Placeholder
          icon="finger-print"
          title={t('passkeyPage.doneTitle')}
          message={t('passkeyPage.doneMessage')}
        >
          <Button title={t('passkeyPage.back')} onPress={leave} />
        </Placeholder>
      ) : (
        <Placeholder
          icon="finger-print"
          title={t('passkeyPage.title', { context: passkeyPage.purpose })}
          message={t('passkeyPage.message')}
        >
          <Button title={t('continue')} busy={ceremony.isPending} onPress={() => ceremony.mutate(params)} />
          <Button variant="quiet" title={t('passkeyPage.back')} onPress={leave} />
        </Placeholder>
      )}
      <Failure error={ceremony.error} />
    </Screen>
  );
}
