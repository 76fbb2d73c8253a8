// One record's form: saving, archiving, and what happens when someone else saved first.
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toast } from '../../components/ui';
import { useWriteRecord } from '../../data/console';
import { changedFields } from '#core/collections.js';
import { DRAFTS } from './drafts';

const differing = (after, before) => Object.keys(changedFields(before, after));

/** `opened` is the stored record, or what a new one starts with. */
export function useRecordEditor(kind, opened) {
  const { t, i18n } = useTranslation('console');
  const navigation = useNavigation();
  const { schema, toDraft, fromDraft } = DRAFTS[kind];
  const [record, setRecord] = useState(opened);
  const form = useForm({
    defaultValues: toDraft(opened),
    resolver: zodResolver(z.preprocess(fromDraft, schema)),
  });

  /** Moves the form onto a newer record, keeping what has been changed since `draft`. */
  function adopt(newer, draft) {
    const typed = form.getValues();
    form.reset(toDraft(newer));
    for (const name of differing(typed, draft)) form.setValue(name, typed[name], { shouldDirty: true });
    setRecord(newer);
  }

  const write = useWriteRecord(kind, record, {
    onSuccess({ record: saved }, { draft, message }) {
      adopt(saved, draft);
      if (!record.id) navigation.setParams({ id: saved.id, providerId: undefined });
      toast(t(message));
    },
  });

  const save = form.handleSubmit((fields) =>
    write.mutate({ fields, message: 'saved', draft: form.getValues() }),
  );
  const setActive = (active) =>
    write.mutate({ active, message: active ? 'restored' : 'archived', draft: toDraft(record) });

  // The form's own label says which field the server refused.
  function describe(error) {
    const { field, problem } = error.details;
    const key = `console:field.${field?.split('.')[0]}.label`;
    return i18n.exists(key)
      ? { message: t('errors:invalid_input_named', { label: t(key), problem }) }
      : error;
  }

  const theirs = write.error?.details?.current;
  const settleConflict = (draft) => {
    adopt(theirs, draft);
    write.reset();
  };

  return {
    kind,
    form,
    record,
    save,
    setActive,
    busy: write.isPending,
    error: theirs ? null : write.error && describe(write.error),
    overbookedSlots: write.data?.overbookedSlots ?? [],
    conflict: theirs && {
      fields: differing(toDraft(theirs), toDraft(record)),
      keepMine: () => settleConflict(toDraft(record)),
      takeTheirs: () => settleConflict(form.getValues()),
    },
  };
}
