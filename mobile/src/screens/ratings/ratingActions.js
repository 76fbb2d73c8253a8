// Rating with feedback: a haptic tick, a toast and Undo.
import i18next from 'i18next';
import { labelOf } from '#core/wine/privateWine.js';
import { toast } from '../../components/ui';
import { haptics } from '../../lib/haptics';
import { saveRating } from '../../data/ratings';
import { currentUser } from '../../stores/session';

const t = (key) => i18next.t(`ratings:${key}`);
const DELETION = { stars: null, note: '', visit: null };

/** Queues `changes` to a wine's rating or label. It says nothing unless the device could not keep them. */
export async function rate(wine, changes) {
  if (!(await saveRating(wine.id, { ...changes, wine }))) toast(t('rating.notKept'), { tone: 'danger' });
}

function rateAndOfferUndo(wine, changes, reversal, message) {
  const rater = currentUser()?.id;
  const undo = () => currentUser()?.id === rater && rate(wine, reversal);
  haptics.success();
  toast(message, { action: { title: i18next.t('undo'), onPress: undo } });
  rate(wine, changes);
}

/** What gives the rating `before` its first date back, and its own values of the fields that `changes` has. */
const reversalOf = (changes, before) =>
  before
    ? {
        ...Object.fromEntries(Object.keys(changes).map((field) => [field, before[field]])),
        createdAt: before.createdAt,
      }
    : DELETION;

export const rateWithUndo = (wine, changes, { before, message }) =>
  rateAndOfferUndo(wine, changes, reversalOf(changes, before), message);

export const deleteRating = (rating) =>
  rateWithUndo(rating.wine, DELETION, { before: rating, message: t('rating.deleted') });

/** Removes a private wine, with its `rating` if it has one. */
export const removeWine = (wine, rating) =>
  rateAndOfferUndo(
    wine,
    { ...DELETION, label: null },
    { ...reversalOf(DELETION, rating), label: labelOf(wine) },
    t('own.removed'),
  );
