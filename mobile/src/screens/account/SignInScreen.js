import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPage } from '../../components/account/SignInPage';
import { Button, Failure, FormField } from '../../components/ui';
import { useTasteProfile } from '../../data/palate';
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
  const profile = useTasteProfile().data;
  const [step, setStep] = useState('details');
  const [details, setDetails] = useState({ email: '', birthDate: '' });

  function enter(user) {
    haptics.success();
    if (user.displayName) finish();
    else setStep('name');
  }

  function offerQuiz() {
    const isQuizOpen = navigation.getState().routes.some(({ name }) => name === 'Onboarding');
    if (profile || isQuizOpen) finish();
    else navigation.replace('Onboarding', route.params);
  }

  function awaitCode(entered) {
    setDetails(entered);
    setStep('code');
  }

  if (step === 'name') return <NameStep onSaved={offerQuiz} />;
  if (step === 'code')
    return <CodeStep details={details} onChangeEmail={() => setStep('details')} onSignedIn={enter} />;
  return <DetailsStep details={details} onCodeSent={awaitCode} onSignedIn={enter} />;
}
