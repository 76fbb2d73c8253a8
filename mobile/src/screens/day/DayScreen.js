// Plan a day: a route on the map above its timeline, or beside it on a wide screen.
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { placedStops } from '#core/dayPlan/draft.js';
import { readFilters, writeParams } from '#core/explore/link.js';
import { onDay } from '#core/explore/tastingFilters.js';
import { addDays } from '#core/valley/time.js';
import { DayOptions } from '../../components/day/DayOptions';
import { RouteMap } from '../../components/day/RouteMap';
import {
  drivingOf,
  longDate,
  otherWishes,
  partyAndStart,
  priceForParty,
  townsOf,
} from '../../components/day/wording';
import { MissingRecord } from '../../components/shell/MissingRecord';
import {
  Button,
  ChipGroup,
  FoldingRow,
  Icon,
  IconButton,
  Loaded,
  MaxFontScale,
  Row,
  RowCard,
  Screen,
  Stack,
  Text,
} from '../../components/ui';
import { useCatalogQuery } from '../../data/catalog';
import { closeOrder } from '../../data/dayOrder';
import { useMatches } from '../../data/matches';
import { formatDay, joinFacts } from '../../lib/format';
import { isMapAvailable } from '../../lib/map/available';
import { useOffline } from '../../stores/connection';
import { BAR_FONT_SCALE, GUTTER, SPACE, useIsWideScreen } from '../../theme';
import { PartySwitch } from '../taste/PartySwitch';
import { DayNotices, NoPlan } from './DayNotices';
import { DayTimeline } from './DayTimeline';
import { ShareDialog } from './ShareDialog';
import { itemsOfPlan } from './sharing';
import { SwapDialog } from './SwapDialog';
import { UnfinishedOrder } from './UnfinishedOrder';
import { useDay } from './useDay';
import { WishesDialog } from './WishesDialog';

/** Carries out, once, what the link asks for: a `date` and `partySize` to plan for, and then a winery to `add`. */
function useLinkedWishes(day, catalog, { navigation, route: { params = {} } }) {
  const isReady = Boolean(day.request);
  const { date, partySize } = readFilters(params);
  const carryOut = useEffectEvent(() => {
    if (date || partySize) {
      day.change({ ...(date >= day.today && { date }), ...(partySize && { partySize }) });
      return navigation.setParams({ date: undefined, partySize: undefined });
    }
    const winery = catalog.providerById.get(params.add);
    navigation.setParams({ add: undefined });
    return winery && day.add(winery);
  });
  useEffect(() => {
    if (isReady && (date || partySize || params.add)) carryOut();
  }, [isReady, date, partySize, params.add]);
}

function Footer({ day, navigation }) {
  const { t } = useTranslation('day');
  const offline = useOffline();
  const { plan, wishes } = day;
  const book = () => {
    day.keep();
    closeOrder();
    navigation.navigate('BookDay');
  };
  return (
    <MaxFontScale value={BAR_FONT_SCALE}>
      <FoldingRow gap="md">
        <Stack grow gap="none" aria-live="polite">
          <Text variant="subheading" tabular>
            {priceForParty(plan, wishes.partySize)}
          </Text>
          <Text variant="caption" color="softInk">
            {drivingOf(plan)}
          </Text>
        </Stack>
        <Button
          title={t('titles.book')}
          disabled={offline || day.isEditing || day.gone.length > 0}
          onPress={book}
        />
      </FoldingRow>
    </MaxFontScale>
  );
}

function Wishes({ day, onPress }) {
  const { t } = useTranslation('day');
  const { wishes, keptDates } = day;
  const dates = [...new Set([...keptDates, wishes.date])].sort();
  return (
    <Stack gap="sm">
      {dates.length > 1 && (
        <ChipGroup
          hideLabel
          label={t('keptDays')}
          options={dates.map((date) => ({ value: date, title: formatDay(date) }))}
          value={wishes.date}
          onChange={(date) => day.change({ date })}
        />
      )}
      <RowCard
        title={joinFacts(formatDay(wishes.date), partyAndStart(wishes))}
        caption={otherWishes(wishes)}
        end={<Icon name="options-outline" size={22} color="amberInk" />}
        onPress={onPress}
      />
      <PartySwitch named />
    </Stack>
  );
}

function Onward({ day, navigation }) {
  const { t } = useTranslation('day');
  const { personalized } = useMatches();
  const { date, partySize } = day.wishes;
  const keepAnd = (action) => () => {
    day.keep();
    action();
  };
  const params = writeParams({ ...onDay(date, day.today), partySize });
  return (
    <>
      <Row wrap>
        <Button
          compact
          variant="secondary"
          icon="add"
          title={t('addStop')}
          style={styles.filling}
          onPress={keepAnd(() => navigation.popTo('Tabs', { screen: 'Explore', params }))}
        />
        <Button
          compact
          variant="secondary"
          icon="arrow-forward"
          title={t('nextDay')}
          style={styles.filling}
          onPress={keepAnd(() => day.change({ date: addDays(date, 1) }))}
        />
      </Row>
      {day.isKept && <Button compact variant="quiet" title={t('discard')} onPress={day.discard} />}
      {!personalized && (
        <RowCard
          icon="wine-outline"
          title={t('quiz.title')}
          caption={t('quiz.caption')}
          onPress={() => navigation.navigate('Onboarding', { then: 'back' })}
        />
      )}
    </>
  );
}

function Planner({ catalog, navigation, route }) {
  const { t } = useTranslation('day');
  const day = useDay();
  const isWide = useIsWideScreen() && isMapAvailable();
  const [dialog, setDialog] = useState(null);
  useLinkedWishes(day, catalog, { navigation, route });
  const { plan, wishes, ideas, options } = day;
  const page = useRef(null);
  // Another date, and the reason that an edit was refused, are read from the top.
  useEffect(() => void page.current?.scrollTo({ y: 0, animated: false }), [wishes.date, day.refusal]);
  const close = () => setDialog(null);
  const openWishes = () => setDialog('wishes');

  const map = (style) => (
    <RouteMap start={wishes.start} stops={plan ? placedStops(plan) : []} style={style} />
  );
  const column = (
    <Stack>
      <UnfinishedOrder />
      <Wishes day={day} onPress={openWishes} />
      <DayNotices day={day} />
      {plan ? (
        <>
          {options.length > 1 && (
            <DayOptions
              plans={options}
              chosen={plan}
              firstIsOwn={day.isOwn}
              disabled={ideas.isPlaceholderData}
              onChoose={day.choose}
            />
          )}
          {!isWide && map(styles.map)}
          <DayTimeline day={day} catalog={catalog} onSwap={setDialog} />
          <Onward {...{ day, navigation }} />
        </>
      ) : (
        <Loaded query={ideas}>{(answer) => <NoPlan {...{ answer, day }} onWishes={openWishes} />}</Loaded>
      )}
    </Stack>
  );

  return (
    <Screen
      wide={isWide}
      scroll={!isWide}
      scrollProps={{ ref: page }}
      title={t('titles.day')}
      subtitle={joinFacts(longDate(wishes.date), plan && townsOf(plan))}
      actions={
        plan && <IconButton icon="share-outline" label={t('share.day')} onPress={() => setDialog('share')} />
      }
      footer={plan && <Footer {...{ day, navigation }} />}
    >
      {isWide ? (
        <View style={styles.panes}>
          <ScrollView ref={page} tabIndex={0} style={styles.column} contentContainerStyle={styles.content}>
            {column}
          </ScrollView>
          {map(styles.wideMap)}
        </View>
      ) : (
        column
      )}
      {dialog === 'wishes' && <WishesDialog day={day} onClose={close} />}
      {dialog === 'share' && plan && <ShareDialog items={itemsOfPlan(plan, day)} onClose={close} />}
      {dialog?.kind && plan && <SwapDialog stop={dialog} {...{ day, catalog }} onClose={close} />}
    </Screen>
  );
}

export default function DayScreen({ navigation, route }) {
  const { t } = useTranslation('day');
  const catalog = useCatalogQuery();
  if (!catalog.data) return <MissingRecord title={t('titles.day')} query={catalog} />;
  return <Planner catalog={catalog.data} {...{ navigation, route }} />;
}

const styles = {
  panes: { flex: 1, flexDirection: 'row' },
  column: { flexGrow: 0, width: 460 },
  content: { paddingHorizontal: GUTTER, paddingTop: SPACE.sm, paddingBottom: SPACE.xl },
  map: { height: 220 },
  wideMap: { flex: 1, marginTop: SPACE.sm, marginBottom: SPACE.md, marginRight: GUTTER },
  filling: { flexGrow: 1 },
};
