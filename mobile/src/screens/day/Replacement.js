import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { keeping } from '#core/dayPlan/draft.js';
import { isDriver, isToDo } from '#core/dayPlan/order.js';
import { OrderLine } from '../../components/day/OrderLine';
import { TastingMatch } from '../../components/match/TastingMatch';
import { Button, Card, Loaded, Section, Text } from '../../components/ui';
import { replaceLine } from '../../data/dayOrder';
import { useDayPlans, useTasters } from '../../data/dayPlans';
import { useMatches } from '../../data/matches';
import { useNow } from '../../lib/clock';
import { PayButton } from './PayButton';

/** What could take a lost line's place: the same stop at its new price, or the best that fits among those booked. */
export function Replacement({ line, order: { wishes, plan, lines }, catalog, onNeedCard }) {
  const { t } = useTranslation('day');
  const navigation = useNavigation();
  const now = useNow();
  const matches = useMatches();
  const tasters = useTasters();
  const { stop: lost, newAmount } = line;
  const isRepriced = newAmount !== undefined;
  const asks = tasters && !isRepriced && !isDriver(lost);
  const lunch = lost.kind === 'tasting' && keeping(plan).lunch;
  const query = useDayPlans(asks ? { ...wishes, ...tasters, lunch, replace: lost.slotId } : undefined);

  function offer(stop) {
    if (!stop) return <Text color="softInk">{t('order.noReplacement')}</Text>;
    const offering = stop.kind === 'tasting' && catalog.offeringById.get(stop.offeringId);
    return (
      <Card highlighted>
        <OrderLine stop={stop} now={now}>
          {offering && <TastingMatch match={matches.forTasting(offering)} />}
        </OrderLine>
        <PayButton
          key={stop.slotId}
          compact
          // A driver who was waiting for a first stop is booked with it.
          stops={[stop, ...lines.filter(isToDo).map((other) => other.stop)]}
          prepare={() => replaceLine(line.key, stop)}
          onNeedCard={onNeedCard}
        />
      </Card>
    );
  }

  if (isDriver(lost) && !isRepriced) {
    const open = () => navigation.navigate('Services', { kind: 'transport' });
    return <Button variant="secondary" icon="car-outline" title={t('driver.others')} onPress={open} />;
  }
  return (
    <Section minor title={t(isRepriced ? 'order.repriced' : 'swap.title', { place: lost.place })}>
      {isRepriced ? (
        offer({ ...lost, amount: newAmount })
      ) : (
        <Loaded query={query} shape="row">
          {({ alternatives }) => offer(alternatives.find(({ stop }) => stop.slotId)?.stop)}
        </Loaded>
      )}
    </Section>
  );
}
