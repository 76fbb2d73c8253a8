import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { Failure, IconButton, Loaded, Placeholder, RowCard, Screen, Stack } from '../../components/ui';
import { useOffline } from '../../stores/connection';
import { refreshQueries } from '../../stores/queries';
import { AddCard, useCards } from './AddCard';

export function CardsScreen() {
  const { t } = useTranslation('booking');
  const offline = useOffline();
  const remove = useMutation({
    mutationFn: (id) => api.delete(`/payment-methods/${id}`),
    onSettled: () => refreshQueries('cards'),
  });

  const row = (card) => (
    <RowCard
      key={card.id}
      icon="card-outline"
      title={t('cards.name', card)}
      caption={t('cards.expires', card)}
      end={
        <IconButton
          icon="trash-outline"
          color="dangerInk"
          label={t('cards.remove', card)}
          disabled={offline || remove.isPending}
          onPress={() => remove.mutate(card.id)}
        />
      }
    />
  );

  return (
    <Screen title={t('titles.cards')} footer={<AddCard />}>
      <Failure error={remove.error} />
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
    </Screen>
  );
}
