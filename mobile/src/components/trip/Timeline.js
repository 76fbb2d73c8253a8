import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCalledOff, isRequest } from '#core/booking/states.js';
import { groupBy } from '#core/collections.js';
import { dayRows } from '#core/trip/days.js';
import { drivesAmong } from '#core/trip/drives.js';
import { overlapsOf } from '#core/trip/itinerary.js';
import { MINUTE } from '#core/valley/time.js';
import { formatDate, formatDay, formatDuration, formatTime, joinFacts } from '../../lib/format';
import { SPACE, themedStyles } from '../../theme';
import { Card, Icon, Row, Section, Stack, Tag, Text } from '../ui';
import { Drive } from './Drive';
import { nameOfItem } from './wording';
import { KIND_ICONS } from './kindIcons';
import { RailMark, RailRow } from './Rail';
import { StatusTag } from './StatusTag';

function timeOf({ item, part, at, night, nights }, t) {
  if (part !== 'whole') return t(`timeline.${part}`, { time: formatTime(at), night, nights });
  const minutes = (Date.parse(item.endsAt) - Date.parse(at)) / MINUTE;
  return joinFacts(formatTime(at), item.kind !== 'lodging' && minutes > 0 && formatDuration(minutes));
}

function Entry({ row, items, isLast, onPress }) {
  const { t } = useTranslation('trip');
  const styles = useStyles();
  const { item, part } = row;
  const off = isCalledOff(item);
  // The later rows of a stay only say where the traveler sleeps.
  const isFirst = part === 'whole' || part === 'checkIn';
  const overlaps = isFirst ? overlapsOf(item, items) : [];
  // A personal plan is known by its own words, and a booking by its place.
  const [heading, detail] = item.bookingId ? [item.place, item.title] : [item.title, item.place];
  return (
    <RailRow mark={<RailMark icon={KIND_ICONS[item.kind]} quiet={off} />} isLast={isLast}>
      <Card onPress={onPress} contentStyle={styles.content} style={off && styles.cardOff}>
        <Row spread wrap style={styles.top}>
          <Text variant="label" color={off ? 'softInk' : 'amberInk'} tabular>
            {timeOf(row, t)}
          </Text>
          {item.bookingId && (isFirst || isRequest(item)) && <StatusTag status={item.status} />}
        </Row>
        <Text variant="subheading" color={off ? 'softInk' : 'ink'} style={off && styles.struck}>
          {heading}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="softInk">
            {joinFacts(
              detail,
              part === 'checkIn' && t('timeline.nights', { count: row.nights }),
              item.partySize && t('guests', { count: item.partySize }),
            )}
          </Text>
        )}
        {isFirst && Boolean(item.notes) && (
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
    </RailRow>
  );
}

function DriveEntry({ drive, above }) {
  if (!drive) return null;
  return (
    <RailRow mark={<Icon name="car-outline" size={17} color="softInk" />} padded={!drive.problem}>
      <Drive drive={drive} isFromAbove={drive.from === above} />
    </RailRow>
  );
}

function nameOfDay(date) {
  const full = formatDate(date, { weekday: 'long', month: 'long', day: 'numeric' });
  const near = formatDay(date);
  return near === formatDate(date) ? { title: full } : { title: near, subtitle: full };
}

/** Itinerary items, given in order, day by day; or only some `rows` of them. With `onOpen`, each is a button. */
export function Timeline({ items, rows = dayRows(items), onOpen }) {
  const driveTo = new Map(drivesAmong(rows.map(({ item }) => item)).map((drive) => [drive.to, drive]));
  return (
    <Stack gap="lg">
      {[...groupBy(rows, (row) => row.date)].map(([date, ofDay]) => (
        <Section key={date} minor {...nameOfDay(date)}>
          <View>
            {ofDay.map((row, index) => (
              <Fragment key={row.item.id}>
                <DriveEntry drive={driveTo.get(row.item)} above={ofDay[index - 1]?.item} />
                <Entry
                  row={row}
                  items={items}
                  isLast={row === ofDay.at(-1)}
                  onPress={onOpen && (() => onOpen(row.item))}
                />
              </Fragment>
            ))}
          </View>
        </Section>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  content: { gap: SPACE.xs, padding: SPACE.md },
  cardOff: { backgroundColor: colors.page, boxShadow: 'none' },
  top: { rowGap: SPACE.xs },
  struck: { textDecorationLine: 'line-through' },
}));
