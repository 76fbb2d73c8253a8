import { useTranslation } from 'react-i18next';
import { Button, Failure, Notice, Row, Stack, Text } from '../../components/ui';
import { cardPage } from '../../lib/cardPage';
import { useOffline } from '../../stores/connection';
import { useIsDemo } from '../../data/health';
import { useAddDemoCard, useFinishCardSetup, useStartCardSetup } from '../../data/cards';

/** Waits while a card is typed into the processor's own page, which is the only place that sees its number. */
function CardPageWait({ setup: { setupId, url }, onSaved, onCancel }) {
  const { t } = useTranslation('booking');
  const { error } = useFinishCardSetup(setupId, onSaved);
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
  const setup = useStartCardSetup();
  const onSaved = () => {
    setup.reset();
    onAdded?.();
  };
  const demo = useAddDemoCard(onSaved);
  if (setup.data) return <CardPageWait setup={setup.data} onSaved={onSaved} onCancel={setup.reset} />;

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
      {isDemo === false && (
        <Text variant="caption" color="softInk">
          {t('privacy:card')}
        </Text>
      )}
      <Failure error={setup.error ?? demo.error} />
    </Stack>
  );
}
