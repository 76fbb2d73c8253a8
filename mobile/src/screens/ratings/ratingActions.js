// Rating with feedback: a haptic tick, a toast and Undo.
import i18next from 'i18next';
import { toast } from '../../components/ui';
import { haptics } from '../../lib/haptics';
import { saveRating } from '../../data/ratings';
import { currentUser } from '../../stores/session';

const t = (key) => i18next.t(`ratings:${key}`);
const DELETION = { stars: null, note: '' };

/** Changes a wine's stars, note or both; null stars delete. It says nothing unless the device could not keep the edit. */
export async function rate(wineId, changes) {
  if (!(await saveRating(wineId, changes))) toast(t('rating.notKept'), { tone: 'danger' });
}

/** The same, followed by `message` and an offer to put back the fields that it changed in the rating `before`. */
export function rateWithUndo(wineId, changes, { before, message }) {
  const rater = currentUser()?.id;
  const reversal = before
    ? Object.fromEntries(Object.keys(changes).map((field) => [field, before[field]]))
    : DELETION;
  const undo = () => currentUser()?.id === rater && rate(wineId, reversal);
  haptics.success();
  toast(message, { action: { title: i18next.t('undo'), onPress: undo } });
  rate(wineId, changes);
}

export const deleteRating = (rating) =>
  rateWithUndo(rating.wineId, DELETION, { before: rating, message: t('rating.deleted') });
