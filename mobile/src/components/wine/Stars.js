import { useTranslation } from 'react-i18next';
import { Icon, Row } from '../ui';

export const STAR_COUNTS = [1, 2, 3, 4, 5];

function iconOf(fill) {
  if (fill >= 0.75) return 'star';
  return fill >= 0.25 ? 'star-half' : 'star-outline';
}

/** Stars to read. `value` may be an average, and is drawn to the nearest half. */
export function Stars({ value, size = 14 }) {
  const { t } = useTranslation('ratings');
  return (
    <Row role="img" accessible aria-label={t('stars.outOfFive', { value })} style={styles.stars}>
      {STAR_COUNTS.map((star) => (
        <Icon key={star} name={iconOf(value - star + 1)} size={size} color="amber" />
      ))}
    </Row>
  );
}

const styles = { stars: { gap: 1 } };
