import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, Loaded, Row, Stack, Text } from '../../components/ui';
import { SPACE } from '../../theme';
import { AddCard } from './AddCard';
import { chooseCard, useCards, useChosenCardId } from '../../data/cards';
import { wordsOf } from '../../components/booking/cardWords';

/** Chooses among my saved cards, or adds one. `useChosenCardId` gives the choice. */
export function CardChooser() {
  const { t } = useTranslation('booking');
  const query = useCards();
  const chosenId = useChosenCardId();
  const [adding, setAdding] = useState(false);
  const optionOf = (card) => ({
    value: card.id,
    icon: 'card-outline',
    title: t('cards.name', wordsOf(card)),
  });

  return (
    <Stack gap="xs">
      <Row spread wrap>
        <Text variant="strong">{t('cards.payWith')}</Text>
        {chosenId && !adding && (
          <Button
            compact
            variant="quiet"
            icon="add"
            title={t('cards.another')}
            onPress={() => setAdding(true)}
            style={styles.another}
          />
        )}
      </Row>
      <Loaded query={query} shape="row">
        {(cards) => (
          <>
            {cards.length > 0 && (
              <ChipGroup
                hideLabel
                label={t('cards.payWith')}
                options={cards.map(optionOf)}
                value={chosenId}
                onChange={chooseCard}
              />
            )}
            {(adding || !cards.length) && <AddCard onAdded={() => setAdding(false)} />}
          </>
        )}
      </Loaded>
    </Stack>
  );
}

const styles = { another: { marginRight: -SPACE.md } };
