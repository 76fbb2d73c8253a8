import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { ConfirmDialog, IconButton, Loaded, Placeholder, RowCard, Screen, Stack } from '../../components/ui';
import { useOffline } from '../../stores/connection';
import { refreshQueries } from '../../stores/queries';
import { AddCard } from './AddCard';
import { useCards, wordsOf } from './useCards';

export function CardsScreen() {
  const { t } = useTranslation('booking');
  const offline = useOffline();
  const [doomed, setDoomed] = useState(null);
  const remove = useMutation({
    mutationFn: () => api.delete(`/payment-methods/${doomed.id}`),
    onSuccess: () => setDoomed(null),
    onSettled: () => refreshQueries('cards'),
  });
  const ask = (card) => {
    remove.reset();
    setDoomed(card);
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
        visible={Boolean(doomed)}
        title={t('cards.removeQuestion', wordsOf(doomed))}
        message={t('cards.removeMessage')}
        confirmTitle={t('remove')}
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate()}
        onClose={() => setDoomed(null)}
      />
    </Screen>
  );
}
