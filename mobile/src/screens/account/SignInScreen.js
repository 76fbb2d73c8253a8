import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPage } from '../../components/account/SignInPage';
import { Button, Failure, FormField } from '../../components/ui';
import { haptics } from '../../lib/haptics';
import { CodeStep } from './CodeStep';
import { DetailsStep } from './DetailsStep';
import { useFinishFlow } from './flow';
import { useNameForm } from './useNameForm';

function NameStep({ onSaved }) {
  const { t } = useTranslation('account');
  const { field, button, error } = useNameForm(onSaved);
  return (
    <SignInPage
      title={t('name.title')}
      message={t('name.message')}
      footer={<Button title={t('continue')} {...button} />}
    >
      <FormField {...field} />
      <Failure error={error} />
    </SignInPage>
  );
}

export function SignInScreen({ navigation, route }) {
  const finish = useFinishFlow();
  const [step, setStep] = useState('details');
  const [details, setDetails] = useState({ email: '', birthDate: '' });

  function enter(user) {
    haptics.success();
    if (user.displayName) finish();
    else setStep('name');
  }

  function awaitCode(entered) {
    setDetails(entered);
    setStep('code');
  }

  if (step === 'name') return <NameStep onSaved={() => navigation.replace('Onboarding', route.params)} />;
  if (step === 'code')
    return <CodeStep details={details} onChangeEmail={() => setStep('details')} onSignedIn={enter} />;
  return <DetailsStep details={details} onCodeSent={awaitCode} onSignedIn={enter} />;
}
