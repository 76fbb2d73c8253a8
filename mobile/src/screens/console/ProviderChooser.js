import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Note } from '../../components/console/fields';
import { RecordTable } from '../../components/console/RecordTable';
import { Button, Failure, Field, FoldingRow, Stack, Text } from '../../components/ui';
import { useRecord } from '../../data/console';
import { useRecordSearch } from './records';

const MAX_SUGGESTIONS = 5;

/** Sets the form's `name` field to a provider that is found by typing, optionally of one `type`. */
export function ProviderChooser({ name, type }) {
  const { t } = useTranslation('console');
  const { field, fieldState } = useController({ name });
  const [q, setQ] = useState('');
  const chosen = useRecord('providers', field.value);
  const search = useRecordSearch('providers', { q, type }, { enabled: Boolean(q) });
  const label = t(`field.${name}.label`);

  if (field.value)
    return (
      <FoldingRow>
        <Stack grow gap="xs">
          <Text variant="label" color="softInk">
            {label}
          </Text>
          <Text variant="strong">{chosen.data?.record.name ?? chosen.error?.message ?? t('loading')}</Text>
        </Stack>
        <Button compact variant="quiet" title={t('change')} onPress={() => field.onChange(null)} />
      </FoldingRow>
    );

  const rows = q && search.data?.rows.slice(0, MAX_SUGGESTIONS);
  return (
    <Stack gap="sm">
      <Field
        icon="search"
        label={label}
        hint={t(`field.${name}.hint`)}
        error={fieldState.error && t('field.providerId.problem')}
        autoCorrect={false}
        maxLength={200}
        value={q}
        onChangeText={setQ}
      />
      <Failure error={search.error} />
      {rows?.length > 0 && (
        <RecordTable narrow kind="providers" rows={rows} onOpen={({ id }) => field.onChange(id)} />
      )}
      {Array.isArray(rows) && !rows.length && <Note hint={t('noMatch.title')} />}
    </Stack>
  );
}
