// One record's form: saving, archiving, and what happens when someone else saved first.
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { api } from '../../api';
import { toast } from '../../components/ui';
import { refreshCatalog } from '../../stores/catalog';
import { refreshQueries } from '../../stores/queries';
import { DRAFTS } from './drafts';
import { recordPath } from './records';

const differing = (a, b) =>
  Object.keys(a).filter((name) => JSON.stringify(a[name]) !== JSON.stringify(b[name]));

/** `opened` is the stored record, or what a new one starts with. */
export function useRecordEditor(kind, opened) {
  const { t } = useTranslation('console');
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

  const write = useMutation({
    mutationFn: ({ send }) => send(),
    onSuccess({ record: saved }, { draft, message }) {
      adopt(saved, draft);
      if (!record.id) navigation.setParams({ id: saved.id, providerId: undefined });
      toast(t(message));
      refreshQueries('console', 'slots', 'availability');
      refreshCatalog();
    },
  });

  const save = form.handleSubmit((fields) =>
    write.mutate({
      message: 'saved',
      draft: form.getValues(),
      send: () =>
        record.id
          ? api.put(recordPath(kind, record.id), { ...fields, revision: record.revision })
          : api.post(`/console/${kind}`, fields),
    }),
  );

  const setActive = (active) =>
    write.mutate({
      message: active ? 'restored' : 'archived',
      draft: toDraft(record),
      send: () =>
        api.post(`${recordPath(kind, record.id)}/${active ? 'restore' : 'archive'}`, {
          revision: record.revision,
        }),
    });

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
    error: theirs ? null : write.error,
    overbookedSlots: write.data?.overbookedSlots ?? [],
    conflict: theirs && {
      fields: differing(toDraft(theirs), toDraft(record)),
      keepMine: () => settleConflict(toDraft(record)),
      takeTheirs: () => settleConflict(form.getValues()),
    },
  };
}
