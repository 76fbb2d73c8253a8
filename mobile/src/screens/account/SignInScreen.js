import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPage } from '../../components/account/SignInPage';
import { Button, Failure, FormField, Screen, Skeleton } from '../../components/ui';
import { useProfileConflict, useTasteProfile } from '../../data/palate';
import { haptics } from '../../lib/haptics';
import { PalateChoice } from '../taste/PalateChoice';
import { CodeStep } from './CodeStep';
import { DetailsStep } from './DetailsStep';
import { useFinishFlow } from './flow';
import { useNameForm } from './useNameForm';

// Someone who signs in from one of these returns to it, and is not given the quiz as well.
const PALATE_SOURCES = ['Onboarding', 'ImportHistory'];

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

/** Asks which palate to keep when the guest's and the account's differ, and otherwise passes straight on. */
function PalateStep({ onSettled }) {
  const { t } = useTranslation('taste');
  const conflict = useProfileConflict();
  const isSettled = conflict === null;
  const passOn = useEffectEvent(onSettled);
  useEffect(() => {
    if (isSettled) passOn();
  }, [isSettled]);

  if (!conflict)
    return (
      <Screen modal>
        <Skeleton />
      </Screen>
    );
  return (
    <SignInPage
      title={t('choice.title')}
      message={t('choice.message')}
      footer={<Button variant="quiet" title={t('choice.later')} onPress={onSettled} />}
    >
      <PalateChoice conflict={conflict} />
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
    setStep(user.displayName ? 'palate' : 'name');
  }

  function offerQuiz() {
    const isMakingPalate = navigation.getState().routes.some(({ name }) => PALATE_SOURCES.includes(name));
    if (profile || isMakingPalate) setStep('palate');
    else navigation.replace('Onboarding', route.params);
  }

  function awaitCode(entered) {
    setDetails(entered);
    setStep('code');
  }

  if (step === 'name') return <NameStep onSaved={offerQuiz} />;
  if (step === 'palate') return <PalateStep onSettled={finish} />;
  if (step === 'code')
    return <CodeStep details={details} onChangeEmail={() => setStep('details')} onSignedIn={enter} />;
  return <DetailsStep details={details} onCodeSent={awaitCode} onSignedIn={enter} />;
}
