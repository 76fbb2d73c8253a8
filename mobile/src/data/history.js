// Importing a wine history from a file, and undoing that.
import { useMutation } from '@tanstack/react-query';
import { ATTRIBUTES, WINE_STYLES } from '#core/catalog/vocabulary.js';
import { create, remove } from './edits';
import { api, path } from './http';
import { useEditProfile } from './palate';
import { refreshRatings } from './ratings';
import { sendRatings } from './ratingSender';

const UPLOAD_TIMEOUT_MS = 60_000;
// An edit leaves alone the styles that it does not name, and these must not keep their old sliders.
const NO_OWN_SLIDERS = Object.fromEntries(WINE_STYLES.map((style) => [style, null]));

async function upload({ picked: { file, uri, name }, dryRun, onProgress }) {
  // Ratings still in the queue go first, so that the server knows to leave those wines alone.
  await sendRatings();
  const body = new FormData();
  // A browser gives a File, and a phone the file's address.
  body.append('file', file ?? { uri, name, type: 'text/csv' });
  return create(`/ratings/import?dryRun=${dryRun}`, body, uri, {
    timeout: UPLOAD_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}

/** Takes { picked, onProgress }, and gives what importing the file would do. */
export const usePreviewHistory = () =>
  useMutation({ mutationFn: (input) => upload({ ...input, dryRun: true }) });

/** The same, done. My ratings are refreshed after a failure too, since only the reply may have been lost. */
export const useImportHistory = () =>
  useMutation({
    mutationFn: (input) => upload({ ...input, dryRun: false }),
    onSettled: () => refreshRatings(),
  });

async function undoImport(importId) {
  await sendRatings();
  return (await remove(path`/rating-imports/${importId}`))?.removed ?? 0;
}

/** Takes an import's id, and gives how many ratings were removed. */
export const useUndoImport = ({ onSuccess }) =>
  useMutation({ mutationFn: undoImport, onSuccess, onSettled: () => refreshRatings() });

/** Takes the palate that my ratings show, and makes it mine. */
export function useAcceptPalate() {
  const edit = useEditProfile();
  return useMutation({
    async mutationFn(profile) {
      // Or the very ratings that gave this palate could suggest changing it a moment later.
      await api.post('/taste-profile/dismissals', { attributes: ATTRIBUTES });
      await edit.mutateAsync({ ...profile, byStyle: { ...NO_OWN_SLIDERS, ...profile.byStyle } });
    },
  });
}
