import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Loaded, Stack } from '../../components/ui';
import { AddCard, useCards } from './AddCard';

/** Chooses among my saved cards, starting with the newest, or adds one. */
export function CardChooser({ value, onChange }) {
  const { t } = useTranslation('booking');
  const query = useCards();
  const newest = query.data?.[0]?.id;
  useEffect(() => {
    if (!value && newest) onChange(newest);
  }, [value, newest, onChange]);

  const optionOf = (card) => ({ value: card.id, icon: 'card-outline', title: t('cards.name', card) });
  return (
    <Loaded query={query} shape="row">
      {(cards) => (
        <Stack gap="sm">
          {cards.length > 0 && (
            <ChipGroup
              label={t('cards.payWith')}
              options={cards.map(optionOf)}
              value={value}
              onChange={onChange}
            />
          )}
          <AddCard onAdded={onChange} />
        </Stack>
      )}
    </Loaded>
  );
}
