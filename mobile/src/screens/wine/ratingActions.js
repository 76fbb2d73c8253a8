// Rating as a person meets it: a tick, a word on what happened, and a way back.
import i18next from 'i18next';
import { toast } from '../../components/ui';
import { haptics } from '../../lib/haptics';
import { saveRating } from '../../stores/ratings';
import { useSession } from '../../stores/session';

const t = (key) => i18next.t(`wine:${key}`);
const accountId = () => useSession.getState().user?.id;

/** Sets a wine's stars and note; null stars delete. It says nothing unless the device could not keep the edit. */
export async function rate(wineId, { stars, note }) {
  if (!(await saveRating({ wineId, stars, note }))) toast(t('rating.notKept'), { tone: 'danger' });
}

/** The same, followed by `message` and an offer to go back to the rating `before`, if there was one. */
export function rateWithUndo(wineId, edit, { before = { stars: null }, message }) {
  const rater = accountId();
  const undo = () => accountId() === rater && rate(wineId, before);
  haptics.success();
  toast(message, { action: { title: i18next.t('undo'), onPress: undo } });
  rate(wineId, edit);
}

export const deleteRating = (rating) =>
  rateWithUndo(rating.wineId, { stars: null }, { before: rating, message: t('rating.deleted') });
