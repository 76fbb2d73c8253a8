import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { codeRequest } from '#core/schemas/account.js';
import { BirthDateBoxes } from '../../components/account/BirthDateBoxes';
import { PrivacyLink } from '../../components/account/PrivacyLink';
import { SignInPage } from '../../components/account/SignInPage';
import { Button, Failure, FormField, Row, Text } from '../../components/ui';
import { passkeysSupported } from '../../lib/passkeys';
import { useOffline } from '../../stores/connection';
import { usePasskeySignIn } from '../../data/passkeys';
import { useRequestCode } from '../../data/session';

export function DetailsStep({ details, onCodeSent, onSignedIn }) {
  const { t } = useTranslation('account', { keyPrefix: 'details' });
  const offline = useOffline();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(codeRequest), defaultValues: details });
  const { field: birthDate, fieldState } = useController({ control, name: 'birthDate' });

  const request = useRequestCode({ onSuccess: (response, entered) => onCodeSent(entered) });
  const passkey = usePasskeySignIn({ onSuccess: (user) => user && onSignedIn(user) });
  const send = handleSubmit((entered) => {
    passkey.reset();
    request.mutate(entered);
  });

  const footer = (
    <>
      <Failure error={passkey.error ?? request.error} />
      <Button title={t('send')} busy={request.isPending} disabled={offline} onPress={send} />
      {passkeysSupported && (
        <Button
          compact
          variant="quiet"
          icon="finger-print"
          title={t('passkey')}
          busy={passkey.isPending}
          disabled={offline}
          onPress={() => passkey.mutate()}
        />
      )}
    </>
  );

  return (
    <SignInPage illustrated title={t('title')} message={t('message')} footer={footer}>
      <FormField
        control={control}
        name="email"
        label={t('email')}
        problem={t('emailProblem')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={send}
      />
      <BirthDateBoxes
        value={birthDate.value}
        onChange={birthDate.onChange}
        wrong={fieldState.invalid}
        onSubmit={send}
      />
      <Row wrap gap="none">
        <Text variant="caption" color="softInk">
          {t('consent')}
        </Text>
        <PrivacyLink />
      </Row>
    </SignInPage>
  );
}
