import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_HISTORY_MB } from '#core/wine/history.js';
import { useImportHistory, usePreviewHistory } from '../../data/history';
import { haptics } from '../../lib/haptics';

/** One file's way from the picker, through its `preview`, to being `imported`. `problem` says why a step failed. */
export function useHistoryFile() {
  const { t } = useTranslation('history');
  const [picked, setPicked] = useState(null);
  const [pickProblem, setPickProblem] = useState(null);
  const [progress, onProgress] = useState(0);
  const preview = usePreviewHistory();
  const imported = useImportHistory();
  const error = imported.error ?? preview.error;

  function reset() {
    setPickProblem(null);
    preview.reset();
    imported.reset();
  }

  function send(mutation, file, options) {
    onProgress(0);
    mutation.mutate({ picked: file, onProgress }, options);
  }

  async function choose() {
    // Any type may be chosen: phones give a CSV file many types, and would gray out the right one.
    const result = await getDocumentAsync({ base64: false }).catch(() => null);
    if (result?.canceled) return;
    reset();
    const file = result?.assets[0];
    setPicked(file);
    if (!file) setPickProblem(t('problem.unopened'));
    else if (file.size > MAX_HISTORY_MB * 1e6)
      setPickProblem(t('problem.tooLarge', { megabytes: MAX_HISTORY_MB }));
    else send(preview, file);
  }

  return {
    name: picked?.name,
    preview: preview.data,
    imported: imported.data,
    busy: preview.isPending || imported.isPending,
    progress,
    problem: pickProblem ?? error?.details?.problem ?? error?.message,
    choose,
    reset,
    confirm: () => send(imported, picked, { onSuccess: () => haptics.success() }),
  };
}
