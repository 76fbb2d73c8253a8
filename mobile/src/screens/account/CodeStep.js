import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { codeEntry } from '#core/schemas/account.js';
import { SignInPage } from '../../components/account/SignInPage';
import { Button, Failure, FormField, Notice, Row, toast } from '../../components/ui';
import { useOffline } from '../../stores/connection';
import { useIsDemo } from '../../data/health';
import { useRequestCode, useVerifyCode } from '../../data/session';

export function CodeStep({ details, onChangeEmail, onSignedIn }) {
  const { t } = useTranslation('account');
  const offline = useOffline();
  const isDemo = useIsDemo();
  const { email } = details;
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeEntry),
    defaultValues: { email, code: '' },
  });

  const verify = useVerifyCode({ onMutate: () => resend.reset(), onSuccess: onSignedIn });
  const resend = useRequestCode({
    onMutate: () => verify.reset(),
    onSuccess() {
      reset();
      toast(t('code.resent'));
    },
  });
  const submit = handleSubmit((entry) => verify.isPending || verify.mutate(entry));

  return (
    <SignInPage
      title={t('code.title')}
      message={t('code.message', { email })}
      footer={<Button title={t('signIn')} busy={verify.isPending} disabled={offline} onPress={submit} />}
    >
      <FormField
        control={control}
        name="code"
        label={t('code.label')}
        problem={t('code.problem')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={(code) => codeEntry.safeParse({ email, code }).success && submit()}
        onSubmitEditing={submit}
        inputStyle={styles.code}
      />
      <Failure error={verify.error ?? resend.error} />
      {isDemo && <Notice message={t('code.demo')} />}
      <Row wrap spread>
        <Button
          compact
          variant="quiet"
          title={t('code.resend')}
          busy={resend.isPending}
          disabled={offline}
          onPress={() => resend.mutate(details)}
        />
        <Button compact variant="quiet" title={t('code.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </SignInPage>
  );
}

const styles = { code: { fontSize: 24, letterSpacing: 8, textAlign: 'center' } };
