import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton, Loaded, Placeholder, RowCard, Screen, Stack } from '../../components/ui';
import { useOffline } from '../../stores/connection';
import { AddCard } from './AddCard';
import { useCards, useRemoveCard } from '../../data/cards';
import { wordsOf } from '../../components/booking/cardWords';

export function CardsScreen() {
  const { t } = useTranslation('booking');
  const offline = useOffline();
  const [removing, setRemoving] = useState(null);
  const remove = useRemoveCard({ onSuccess: () => setRemoving(null) });
  const ask = (card) => {
    remove.reset();
    setRemoving(card);
  };

  const row = (card) => (
    <RowCard
      key={card.id}
      icon="card-outline"
      title={t('cards.name', wordsOf(card))}
      caption={card.expYear ? t('cards.expires', card) : undefined}
      end={
        <IconButton
          icon="trash-outline"
          color="dangerInk"
          label={t('cards.remove', wordsOf(card))}
          disabled={offline}
          onPress={() => ask(card)}
        />
      }
    />
  );

  return (
    <Screen title={t('titles.cards')} footer={<AddCard />}>
      <Loaded query={useCards()} shape="row">
        {(cards) =>
          cards.length ? (
            <Stack>{cards.map(row)}</Stack>
          ) : (
            <Placeholder
              icon="card-outline"
              title={t('cards.emptyTitle')}
              message={t('cards.emptyMessage')}
            />
          )
        }
      </Loaded>
      <ConfirmDialog
        danger
        visible={Boolean(removing)}
        title={t('cards.removeQuestion', wordsOf(removing))}
        message={t('cards.removeMessage')}
        confirmTitle={t('remove')}
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(removing.id)}
        onClose={() => setRemoving(null)}
      />
    </Screen>
  );
}
