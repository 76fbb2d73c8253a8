import { useTranslation } from 'react-i18next';
import { valleyDate } from '#core/valley/time.js';
import { WineCard } from '../../components/catalog/cards';
import { IconButton, Row, RowCard, Text } from '../../components/ui';
import { Stars } from '../../components/wine/Stars';
import { formatDate } from '../../lib/format';
import { deleteRating } from './ratingActions';
import { WaitingTag } from './WaitingTag';

const WITH_YEAR = { month: 'short', day: 'numeric', year: 'numeric' };

/** One of my ratings. A delisted wine has no page to change it on, so its note is shown whole and it is deleted here. */
export function JournalEntry({ wine, rating }) {
  const { t } = useTranslation('ratings');
  const details = (
    <>
      <Row wrap>
        <Stars value={rating.stars} />
        <Text variant="caption" color="faintInk">
          {formatDate(valleyDate(Date.parse(rating.editedAt)), WITH_YEAR)}
        </Text>
      </Row>
      {Boolean(rating.note) && (
        <Text color="softInk" numberOfLines={wine ? 3 : undefined}>
          {rating.note}
        </Text>
      )}
      <WaitingTag rating={rating} />
    </>
  );
  if (wine) return <WineCard wine={wine}>{details}</WineCard>;
  return (
    <RowCard
      icon="archive-outline"
      title={t('journal.delisted')}
      end={
        <IconButton icon="trash-outline" label={t('rating.delete')} onPress={() => deleteRating(rating)} />
      }
    >
      {details}
    </RowCard>
  );
}
