import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Tap } from '../ui';
import { STAR_COUNTS } from './Stars';

/** Five stars to tap. `value` is the rating so far, if any. */
export function StarPicker({ label, value = 0, size = 26, onChange }) {
  const { t } = useTranslation('ratings');
  const [pointedAt, setPointedAt] = useState(null);
  return (
    <Row gap="none" role="radiogroup" aria-label={label}>
      {STAR_COUNTS.map((star) => {
        const lit = star <= (pointedAt ?? value);
        return (
          <Tap
            key={star}
            role="radio"
            aria-checked={star === value}
            label={t('stars.count', { count: star })}
            haptic="select"
            pressedScale={0.8}
            onPress={() => star !== value && onChange(star)}
            onHoverIn={() => setPointedAt(star)}
            onHoverOut={() => setPointedAt(null)}
            style={styles.star}
          >
            <Icon name={lit ? 'star' : 'star-outline'} size={size} color={lit ? 'amber' : 'fieldLine'} />
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = { star: { alignItems: 'center', justifyContent: 'center', padding: 6 } };
