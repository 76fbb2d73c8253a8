import { useTranslation } from 'react-i18next';
import { averageStars } from '#core/recommend/figures.js';
import { Icon, Row, Text } from '../ui';

/** A wine's average stars and how many gave them; nothing without a tally. */
export function CrowdLine({ tally }) {
  const { t } = useTranslation('home');
  if (!tally) return null;
  return (
    <Row gap="xs" wrap>
      <Icon name="star" size={13} color="amber" />
      <Text variant="label" tabular>
        {t('crowd.average', { average: averageStars(tally) })}
      </Text>
      <Text variant="caption" color="softInk">
        {t('crowd.raters', { count: tally[0] })}
      </Text>
    </Row>
  );
}
