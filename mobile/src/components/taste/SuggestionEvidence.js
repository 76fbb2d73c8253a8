import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../lib/format';
import { WineCard } from '../catalog/cards';
import { Button, Row, Stack } from '../ui';
import { levelName } from './wording';

const FIRST_SHOWN = 2;

/** The wines behind a suggestion, each a link, with its producer and its level of the `attribute` in question. */
export function SuggestionEvidence({ wines, attribute }) {
  const { t } = useTranslation('taste');
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? wines : wines.slice(0, FIRST_SHOWN);
  const more = wines.length - shown.length;
  return (
    <Stack gap="sm">
      {shown.map((wine) => (
        <WineCard
          key={wine.id}
          wine={wine}
          caption={joinFacts(wine.producer, attribute && levelName(attribute, wine[attribute]))}
        />
      ))}
      {more > 0 && (
        <Row>
          <Button
            compact
            variant="quiet"
            icon="chevron-down"
            title={t('suggestion.more', { count: more })}
            onPress={() => setShowsAll(true)}
          />
        </Row>
      )}
    </Stack>
  );
}
