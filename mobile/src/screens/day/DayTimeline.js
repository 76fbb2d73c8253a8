import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isTasting, placedStops } from '#core/dayPlan/draft.js';
import { writeParams } from '#core/explore/link.js';
import { MINUTE } from '#core/valley/time.js';
import { StopFace } from '../../components/day/StopFace';
import { RailMark, RailRow } from '../../components/trip/Rail';
import { Button, Card, Icon, Row, Tag, Tap, Text } from '../../components/ui';
import { useMatches } from '../../data/matches';
import { formatDuration, formatTime, joinFacts } from '../../lib/format';
import { useOffline } from '../../stores/connection';
import { SPACE, themedStyles } from '../../theme';

const MIN_NOTED_WAIT = 25;
const ROUND_TO = 5 * MINUTE;

// An estimate should not look exact.
const roughly = (instant, round) => formatTime(round(instant / ROUND_TO) * ROUND_TO);

function Leg({ icon = 'car-outline', words, isLast }) {
  return (
    <RailRow mark={<Icon name={icon} size={17} color="softInk" />} padded isLast={isLast}>
      <Text variant="caption" color="softInk">
        {words}
      </Text>
    </RailRow>
  );
}

function legTo(stop, before, { plan, wishes }, t) {
  const drive = stop.driveMinutes > 0 && t('trip:drive.about', { drive: formatDuration(stop.driveMinutes) });
  if (stop === placedStops(plan)[0] && plan.leaveAt)
    return joinFacts(
      t('leg.leave', { place: wishes.start.name, time: roughly(Date.parse(plan.leaveAt), Math.floor) }),
      drive,
    );
  const spare = before ? (Date.parse(stop.start) - Date.parse(before.end)) / MINUTE - stop.driveMinutes : 0;
  return joinFacts(drive, spare >= MIN_NOTED_WAIT && t('leg.spare', { spare: formatDuration(spare) }));
}

function Actions({ stop, day, onSwap }) {
  const { t } = useTranslation('day');
  const styles = useStyles();
  const waits = useOffline() || day.isEditing;
  const isLocked = day.locked.includes(stop.slotId);
  const isLastOne = day.plan.stops.every(({ slotId }) => slotId === stop.slotId);
  const canDrop = !isLastOne && (!isTasting(stop) || day.tastings > 1);
  const action = (name, icon, props) => (
    <Button
      compact
      variant="quiet"
      icon={icon}
      title={t(`stop.${name}`)}
      label={t('stop.action', { action: t(`stop.${name}`), place: stop.place ?? t('stop.freeHour') })}
      {...props}
    />
  );
  return (
    <Row wrap spread gap="none" style={[styles.actions, isLocked && styles.locked]}>
      {action(stop.slotId ? 'swap' : 'findTable', 'swap-horizontal', {
        disabled: waits || isLocked,
        onPress: () => onSwap(stop),
      })}
      {stop.slotId &&
        action(isLocked ? 'unlock' : 'lock', isLocked ? 'lock-closed' : 'lock-open-outline', {
          onPress: () => day.toggleLock(stop),
        })}
      {action('drop', 'close', { disabled: waits || isLocked || !canDrop, onPress: () => day.drop(stop) })}
    </Row>
  );
}

function Stop({ stop, day, catalog, onSwap }) {
  const { t } = useTranslation('day');
  const styles = useStyles();
  const navigation = useNavigation();
  const { date, partySize } = day.wishes;
  const face = (
    <StopFace {...{ stop, partySize, catalog }} matches={useMatches()}>
      {day.gone.includes(stop.slotId) && <Tag tone="danger" icon="alert-circle" title={t('stop.gone')} />}
    </StopFace>
  );
  const open = () =>
    navigation.push('Offering', { id: stop.offeringId, ...writeParams({ date, partySize }) });
  return (
    <Card flush role="group" aria-label={stop.place ?? stop.title ?? t('stop.freeHour')}>
      {stop.offeringId ? (
        <Tap pressedScale={0.985} onPress={open} style={styles.face}>
          {face}
        </Tap>
      ) : (
        <View style={styles.face}>{face}</View>
      )}
      {!stop.itemId && <Actions {...{ stop, day, onSwap }} />}
    </Card>
  );
}

/** The day in order, from setting out to the drive back. Stops have the numbers that they have on the map. */
export function DayTimeline({ day, catalog, onSwap }) {
  const { t } = useTranslation('day');
  const { plan, wishes } = day;
  const placed = placedStops(plan);
  return (
    <View role="group" aria-label={t('timeline')}>
      {plan.timeline.map((stop, index) => {
        const leg = legTo(stop, plan.timeline[index - 1], day, t);
        const icon = stop.kind === 'freeHour' ? 'restaurant-outline' : 'calendar-outline';
        return (
          <Fragment key={stop.slotId ?? stop.itemId ?? stop.kind}>
            {Boolean(leg) && <Leg icon={stop.driveMinutes ? undefined : 'time-outline'} words={leg} />}
            <RailRow mark={<RailMark icon={icon} number={placed.indexOf(stop) + 1 || undefined} />}>
              <Stop {...{ stop, day, catalog, onSwap }} />
            </RailRow>
          </Fragment>
        );
      })}
      <Leg
        isLast
        icon="flag-outline"
        words={t('leg.back', {
          place: wishes.start.name,
          time: roughly(Date.parse(plan.timeline.at(-1).end) + plan.returnMinutes * MINUTE, Math.ceil),
        })}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  face: { padding: SPACE.md },
  actions: { borderTopWidth: 1, borderColor: colors.hairline },
  locked: { backgroundColor: colors.amberWash },
}));
