import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { Button, Failure, Notice, Row, Stack } from '../../components/ui';
import { cardPage } from '../../lib/cardPage';
import { useOffline } from '../../stores/connection';
import { useIsDemo } from '../../stores/demo';
import { refreshQueries } from '../../stores/queries';
import { chooseCard } from './useCards';

const ASK_EVERY_MS = 3000;

/** Waits while a card is typed into the processor's own page, which is the only place that sees its number. */
function CardPageWait({ setup: { setupId, url }, save, onCancel }) {
  const { t } = useTranslation('booking');
  const { error } = useQuery({
    queryKey: ['card-setup', setupId],
    queryFn: () => save({ setupId }),
    refetchInterval: ASK_EVERY_MS,
    refetchIntervalInBackground: true,
  });
  return (
    <>
      <Notice icon="lock-closed" message={t('cards.onSecurePage')}>
        <Button compact title={t('cards.openPage')} onPress={() => cardPage.open(url)} />
        <Button compact variant="quiet" title={t('cancel')} onPress={onCancel} />
      </Notice>
      {error?.code !== 'setup_unfinished' && <Failure error={error} />}
    </>
  );
}

/** Saves a card, which becomes the one to pay with. */
export function AddCard({ onAdded }) {
  const { t } = useTranslation('booking');
  const offline = useOffline();
  const isDemo = useIsDemo();
  const setup = useMutation({
    mutationFn: () => api.post('/payment-methods/setup', { returnPath: cardPage.returnPath }),
  });

  async function save(source) {
    const { paymentMethod } = await api.post('/payment-methods', source);
    chooseCard(paymentMethod.id);
    await refreshQueries('cards');
    setup.reset();
    onAdded?.();
    return paymentMethod;
  }
  const demo = useMutation({ mutationFn: (demoCard) => save({ demoCard }) });
  if (setup.data) return <CardPageWait setup={setup.data} save={save} onCancel={setup.reset} />;

  const button = {
    compact: true,
    variant: 'secondary',
    disabled: offline || isDemo === undefined || demo.isPending,
  };
  return (
    <Stack gap="sm">
      {isDemo ? (
        <Row wrap>
          <Button {...button} icon="add" title={t('cards.addDemo')} onPress={() => demo.mutate('approved')} />
          <Button
            {...button}
            variant="quiet"
            title={t('cards.addDeclining')}
            onPress={() => demo.mutate('declined')}
          />
        </Row>
      ) : (
        <Button
          {...button}
          icon="add"
          title={t('cards.add')}
          busy={setup.isPending}
          onPress={() => setup.mutate()}
        />
      )}
      <Failure error={setup.error ?? demo.error} />
    </Stack>
  );
}
