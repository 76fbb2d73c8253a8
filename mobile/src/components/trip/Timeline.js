import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupBy } from '#core/collections.js';
import { isCalledOff, overlapsOf } from '#core/trip/itinerary.js';
import { MINUTE, valleyDate } from '#core/valley/time.js';
import { serverNow } from '../../lib/clock';
import { formatDate, formatDay, formatDuration, formatTime, joinFacts } from '../../lib/format';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Card, Icon, Row, Section, Stack, Tag, Text } from '../ui';
import { nameOfItem } from './wording';
import { KIND_ICONS } from './kindIcons';
import { StatusTag } from './StatusTag';

function Entry({ item, overlaps, isLast, onPress }) {
  const { t } = useTranslation('trip');
  const styles = useStyles();
  const off = isCalledOff(item);
  const checkOut = item.kind === 'lodging' && formatDate(valleyDate(Date.parse(item.endsAt)));
  const minutes = (Date.parse(item.endsAt) - Date.parse(item.startsAt)) / MINUTE;
  return (
    <Row gap="md" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.stop, off && styles.stopOff]}>
          <Icon name={KIND_ICONS[item.kind]} size={17} color={off ? 'faintInk' : 'amberInk'} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <Card onPress={onPress} style={[styles.card, off && styles.cardOff]}>
        <Row spread wrap style={styles.top}>
          <Text variant="label" color={off ? 'softInk' : 'amberInk'} tabular>
            {joinFacts(formatTime(item.startsAt), !checkOut && minutes > 0 && formatDuration(minutes))}
          </Text>
          {item.bookingId && <StatusTag status={item.status} />}
        </Row>
        <Text variant="subheading" color={off ? 'softInk' : 'ink'} style={off && styles.struck}>
          {item.title}
        </Text>
        {Boolean(item.place) && (
          <Text variant="caption" color="softInk">
            {joinFacts(
              item.place,
              item.partySize && t('guests', { count: item.partySize }),
              checkOut && t('timeline.until', { day: checkOut }),
            )}
          </Text>
        )}
        {Boolean(item.notes) && (
          <Text color="softInk" numberOfLines={3}>
            {item.notes}
          </Text>
        )}
        {item.meetsAt && !off && (
          <Tag
            tone="info"
            icon="flag-outline"
            title={joinFacts(
              t('timeline.meet', { time: formatTime(item.meetsAt) }),
              item.checkedIn && t('checkIn.done'),
            )}
          />
        )}
        {overlaps.length > 0 && (
          <Tag
            tone="amber"
            icon="warning-outline"
            title={t('timeline.overlaps', { titles: overlaps.map(nameOfItem).join('; ') })}
          />
        )}
      </Card>
    </Row>
  );
}

function nameOfDay(date) {
  const isThisYear = date.slice(0, 4) === valleyDate(serverNow()).slice(0, 4);
  const full = formatDate(date, {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    year: isThisYear ? undefined : 'numeric',
  });
  const near = formatDay(date);
  return near === formatDate(date) ? { title: full } : { title: near, subtitle: full };
}

/** Itinerary items, given in order, day by day. With `onOpen`, each is a button. */
export function Timeline({ items, onOpen }) {
  return (
    <Stack gap="lg">
      {[...groupBy(items, (item) => item.date)].map(([date, ofDay]) => (
        <Section key={date} minor {...nameOfDay(date)}>
          <View>
            {ofDay.map((item) => (
              <Entry
                key={item.id}
                item={item}
                overlaps={overlapsOf(item, items)}
                isLast={item === ofDay.at(-1)}
                onPress={onOpen && (() => onOpen(item))}
              />
            ))}
          </View>
        </Section>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  entry: { alignItems: 'stretch' },
  rail: { alignItems: 'center', paddingTop: SPACE.sm },
  stop: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.amberLine,
    backgroundColor: colors.amberWash,
  },
  stopOff: { borderColor: colors.line, backgroundColor: colors.inset },
  line: { flex: 1, width: 2, marginBottom: -SPACE.sm, backgroundColor: colors.line },
  card: { flex: 1, minWidth: 0, gap: SPACE.xs, padding: SPACE.md, marginBottom: SPACE.md },
  cardOff: { backgroundColor: colors.page, boxShadow: 'none' },
  top: { rowGap: SPACE.xs },
  struck: { textDecorationLine: 'line-through' },
}));
