import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { WineCard } from '../../components/catalog/cards';
import { Row, Text } from '../../components/ui';
import { Stars } from '../../components/wine/Stars';
import { formatDate, joinFacts } from '../../lib/format';
import { WaitingTag } from './WaitingTag';

const WITH_YEAR = { month: 'short', day: 'numeric', year: 'numeric' };

/** One of my wines, with its rating if it has one. */
export const JournalEntry = memo(function JournalEntry({ wine, rating, date, isListed }) {
  const { t } = useTranslation('ratings');
  const standing = !isListed && t(wine.private ? 'own.private' : 'own.archived');
  return (
    <WineCard wine={wine}>
      <Row wrap style={styles.facts}>
        {rating && <Stars value={rating.stars} />}
        <Text variant="caption" color="faintInk" style={styles.caption}>
          {joinFacts(date && formatDate(date, WITH_YEAR), standing)}
        </Text>
      </Row>
      {Boolean(rating?.note) && (
        <Text color="softInk" numberOfLines={3}>
          {rating.note}
        </Text>
      )}
      <WaitingTag rating={rating} />
    </WineCard>
  );
});

const styles = { facts: { rowGap: 0 }, caption: { flexShrink: 1 } };
