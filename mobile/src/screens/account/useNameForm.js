import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { accountEdit } from '#core/schemas/account.js';
import { useOffline } from '../../stores/connection';
import { useUser } from '../../stores/session';
import { useEditAccount } from '../../data/account';

/** The display name's form: props for its `field` and its `button`, and the last `error`. */
export function useNameForm(onSaved) {
  const { t } = useTranslation('account', { keyPrefix: 'name' });
  const displayName = useUser()?.displayName ?? '';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(accountEdit),
    defaultValues: { displayName },
  });
  const save = useEditAccount({ onSuccess: onSaved });
  const submit = handleSubmit((edit) => save.mutate(edit));
  return {
    field: {
      control,
      name: 'displayName',
      label: t('label'),
      problem: t('problem'),
      autoFocus: true,
      autoComplete: 'name',
      onSubmitEditing: submit,
    },
    button: { busy: save.isPending, disabled: useOffline(), onPress: submit },
    error: save.error,
  };
}
