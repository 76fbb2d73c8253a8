import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/ui';
import { useRatingQueue } from '../../stores/ratingQueue';

/** Marks a rating that could not be sent yet, in place of any children. One that goes straight through is never marked. */
export function WaitingTag({ rating, style, children = null }) {
  const { t } = useTranslation('ratings');
  const stalled = useRatingQueue((queue) => queue.stalled);
  if (!stalled || !rating?.unsent) return children;
  return (
    <Tag
      tone="amber"
      icon="cloud-upload-outline"
      title={t('rating.waiting')}
      style={[{ flexShrink: 1 }, style]}
    />
  );
}
