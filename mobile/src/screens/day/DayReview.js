// The one confirmation of a day: each stop's terms, a driver, the total and the card.
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { driverFor, totalsOf } from '#core/dayPlan/order.js';
import { plannedOn } from '#core/trip/planning.js';
import { OrderLine } from '../../components/day/OrderLine';
import { longDate } from '../../components/day/wording';
import { Button, Card, Chip, Fact, Notice, Row, Screen, Section, Skeleton, Text } from '../../components/ui';
import { openOrder } from '../../data/dayOrder';
import { useDriverSlots } from '../../data/dayPlans';
import { useNow } from '../../lib/clock';
import { formatMoney, formatTime, joinFacts } from '../../lib/format';
import { useUser } from '../../stores/session';
import { useSignIn } from '../account/flow';
import { CardChooser } from '../booking/CardChooser';
import { UnsettledPayments } from '../booking/UnsettledPayments';
import { PayButton } from './PayButton';

function DriverOffer({ driver, query, plan, now, wanted, onChange }) {
  const { t } = useTranslation('day');
  if (query.isLoading) return <Skeleton shape="row" />;
  if (!driver) return <Text color="softInk">{t(query.error ? 'driver.unknown' : 'driver.none')}</Text>;
  return (
    <Card highlighted={wanted}>
      <OrderLine stop={driver} now={now}>
        {driver.end < plan.timeline.at(-1).end && (
          <Text variant="caption" color="amberInk">
            {t('driver.endsEarly', { time: formatTime(driver.end) })}
          </Text>
        )}
        <Row>
          <Chip
            icon={wanted ? 'checkmark' : 'add'}
            title={t('driver.add')}
            selected={wanted}
            onPress={() => onChange(!wanted)}
          />
        </Row>
      </OrderLine>
    </Card>
  );
}

export function DayReview({ draft, catalog }) {
  const { t } = useTranslation('day');
  const navigation = useNavigation();
  const user = useUser();
  const signIn = useSignIn();
  const now = useNow();
  const page = useRef(null);
  const { plan, wishes, items, gone, isChecking } = draft;
  const [wantsDriver, setWantsDriver] = useState(false);
  const driverSlots = useDriverSlots(catalog, wishes);
  const hasRide = plannedOn(items, wishes.date).some(({ kind }) => kind === 'transport');
  const driver = !hasRide && driverFor(catalog, driverSlots.data ?? [], plan, wishes.partySize);
  const stops = [...plan.stops, ...(wantsDriver && driver ? [driver] : [])];
  const totals = totalsOf(stops);

  return (
    <Screen
      modal
      title={t('titles.book')}
      subtitle={joinFacts(longDate(wishes.date), t('guests', { count: wishes.partySize }))}
      scrollProps={{ ref: page }}
      footer={
        user ? (
          <PayButton
            stops={stops}
            disabled={isChecking || gone.length > 0}
            prepare={() => openOrder(draft, stops)}
            onNeedCard={() => page.current.scrollToEnd()}
          />
        ) : (
          <Button title={t('booking:signInToBook')} onPress={signIn} />
        )
      }
    >
      {gone.length > 0 && (
        <Notice tone="amber" title={t('gone.title', { count: gone.length })}>
          <Button compact title={t('order.backToDay')} onPress={() => navigation.popTo('Day')} />
        </Notice>
      )}
      <UnsettledPayments />
      <Card>
        {plan.stops.map((stop) => (
          <OrderLine key={stop.slotId} stop={stop} now={now} />
        ))}
      </Card>
      {!hasRide && (
        <Section minor title={t('driver.title')} subtitle={t('driver.why')}>
          <DriverOffer
            {...{ driver, plan, now }}
            query={driverSlots}
            wanted={wantsDriver}
            onChange={setWantsDriver}
          />
        </Section>
      )}
      <Card>
        {totals.later > 0 && <Fact name={t('order.now')} value={formatMoney(totals.now)} />}
        {totals.later > 0 && <Fact name={t('order.later')} value={formatMoney(totals.later)} />}
        <Fact strong name={t('booking:total')} value={formatMoney(totals.total)} />
        <Text variant="caption" color="softInk">
          {t('order.separate')}
        </Text>
      </Card>
      {user && totals.total > 0 && <CardChooser />}
    </Screen>
  );
}
