// The web page that a phone opens to use or add a passkey.
import { useTranslation } from 'react-i18next';
import { Missing } from '../../components/shell/Missing';
import { Button, Failure, Placeholder, Screen } from '../../components/ui';
import { passkeyPage } from '../../lib/passkeys';
import { usePasskeyPage } from '../../data/passkeys';

export function PasskeyPage({ route: { params } }) {
  const { t } = useTranslation('account');
  const ceremony = usePasskeyPage();
  return (
    <Screen modal>
      {passkeyPage && params?.code_challenge ? (
        <Placeholder
          icon="finger-print"
          title={t('passkeyPage.title', { context: passkeyPage.purpose })}
          message={t('passkeyPage.message')}
        >
          <Button title={t('continue')} busy={ceremony.isPending} onPress={() => ceremony.mutate(params)} />
        </Placeholder>
      ) : (
        <Missing />
      )}
      <Failure error={ceremony.error} />
    </Screen>
  );
}
