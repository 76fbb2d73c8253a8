import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PrivacyLink } from '../../components/account/PrivacyLink';
import { Button, Placeholder } from '../../components/ui';

/** What a guest sees in place of a screen that needs an account. `about` names a tab with its own wording. */
export function SignInInvitation({ about }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const signIn = () => navigation.navigate('SignIn', about === 'Profile' ? undefined : { then: 'back' });
  return (
    <Placeholder
      icon="wine-outline"
      title={t('invitation.title', { context: about })}
      message={t('invitation.message', { context: about })}
    >
      <Button title={t('signIn')} onPress={signIn} style={{ minWidth: 200 }} />
      {about === 'Profile' && (
        <Button
          variant="secondary"
          title={t('profile.palate')}
          onPress={() => navigation.navigate('Palate')}
        />
      )}
      {about === 'Profile' && <PrivacyLink />}
    </Placeholder>
  );
}
