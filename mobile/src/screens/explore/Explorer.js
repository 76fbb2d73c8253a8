// The list and the map over one result set: side by side on a wide screen, one at a time on a phone.
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { cameraOn, viewTest } from '#core/explore/camera.js';
import { TOWN_ZOOM } from '#core/explore/moves.js';
import { Screen, Segments, useBottomClearance } from '../../components/ui';
import { isMapAvailable } from '../../lib/map/available';
import { isFarFrom, locateDevice } from '../../stores/origin';
import { GUTTER, RADIUS, SPACE, themedStyles, useIsWideScreen, useTextScale } from '../../theme';
import { PlanButton } from '../day/mapButtons';
import { countLine } from './countLine';
import { FilterBar } from './FilterBar';
import { MapPane } from './MapPane';
import { OriginDialog } from './OriginDialog';
import { ResultList } from './ResultList';
import { useCamera } from './useCamera';
import { useFollowing } from './useFollowing';
import { useLink } from './useLink';
import { useResults } from './useResults';
import { useSelection } from './useSelection';

const HAS_GOOGLE_LOGO = Platform.OS !== 'web';
const EDGE = 24;
const SHORT_SCREEN = 700;
const KEY_HEIGHT = 56;
const USUAL_CARD_HEIGHT = 210;
// A chosen winery keeps clear of the buttons, with room around it for its label.
const AROUND_A_CHOSEN_PIN = { top: 48, left: 32, right: 76, aboveCard: 72 };

const ViewSwitch = memo(function ViewSwitch({ view = 'map', onChange }) {
  const { t } = useTranslation('explore');
  return (
    <Segments
      label={t('view.label')}
      options={[
        { value: 'map', title: t('view.map'), icon: 'map-outline' },
        { value: 'list', title: t('view.list'), icon: 'list' },
      ]}
      value={view}
      onChange={(chosen) => onChange({ view: chosen })}
    />
  );
});

/** `known` is from `useFilterFacts`. */
export function Explorer({ known }) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const hasMap = isMapAvailable();
  const isWide = useIsWideScreen() && hasMap;
  const { height } = useWindowDimensions();
  const textScale = useTextScale();
  const dock = useBottomClearance() - SPACE.sm;
  const link = useLink();
  const found = useResults(known, link);
  const selection = useSelection(found.results, link);
  const [lit, setLit] = useState([]);
  const [cardHeight, setCardHeight] = useState(USUAL_CARD_HEIGHT);
  const [choosingOrigin, setChoosingOrigin] = useState(false);

  // Google's logo must stay in sight, so only the web map runs on under the tab bar.
  const underDock = !isWide && !HAS_GOOGLE_LOGO;
  const bottom = underDock ? dock : HAS_GOOGLE_LOGO ? SPACE.xxl : SPACE.md;
  const cover = { top: EDGE, left: EDGE, right: EDGE, bottom: bottom + KEY_HEIGHT + SPACE.lg };
  const { wineries } = known.catalog;
  const { results, origin, filters } = found;
  const view = useCamera({ wineries, results, link, cover });
  const { chosen, pressed } = selection;
  const cardCover = { ...AROUND_A_CHOSEN_PIN, bottom: bottom + cardHeight + AROUND_A_CHOSEN_PIN.aboveCard };
  useFollowing(view, { chosen, pressed, cardCover, filters, linkedCamera: link.at });

  const showPlace = (position) =>
    position && !isFarFrom(wineries, position) && view.flyTo(cameraOn(position, TOWN_ZOOM, cover));
  const onChooseOrigin = () => setChoosingOrigin(true);
  const onLocate = origin.device ? () => locateDevice().then(showPlace) : onChooseOrigin;

  const showsMap = isWide || (hasMap && link.view !== 'list');
  // A short screen has room for the card and its pin only if the search and the map's buttons step aside.
  const crowded = !isWide && showsMap && Boolean(chosen) && height / textScale < SHORT_SCREEN;
  const showsList = isWide || !showsMap;
  const rows =
    showsList && hasMap && link.inArea
      ? results.filter(viewTest(view.scene.camera, view.scene.size))
      : results;
  const controls = !crowded && <FilterBar found={found} onChange={link.change} />;
  const pairing = isWide ? { chosen, lit, onChoose: selection.choose, onHover: setLit } : undefined;
  return (
    <Screen
      wide
      scroll={false}
      title={t('titles.explore')}
      subtitle={countLine(t, found, rows.length)}
      actions={
        <>
          <PlanButton link={link} labeled={isWide || !hasMap} />
          {hasMap && !isWide && <ViewSwitch view={link.view} onChange={link.change} />}
        </>
      }
    >
      <View style={[styles.fill, isWide && styles.sideBySide]}>
        <View style={isWide ? styles.column : !showsMap && styles.fill}>
          {showsList ? (
            <ResultList {...{ found, rows, link, controls, pairing, onChooseOrigin }} />
          ) : (
            controls
          )}
        </View>
        {showsMap && (
          <View
            style={[styles.map, isWide && styles.framed, !underDock && { marginBottom: dock - SPACE.sm }]}
          >
            <MapPane
              {...{
                found,
                link,
                view,
                selection,
                lit,
                bottom,
                crowded,
                cardHeight,
                onLocate,
                onChooseOrigin,
              }}
              alone={!isWide}
              onHover={setLit}
              onCardHeight={setCardHeight}
            />
          </View>
        )}
      </View>
      <OriginDialog
        visible={choosingOrigin}
        origin={origin}
        onChosen={showPlace}
        onClose={() => setChoosingOrigin(false)}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  column: { width: 400 },
  map: { flex: 1, borderTopWidth: 1, borderColor: colors.line },
  framed: {
    marginTop: SPACE.xs,
    marginRight: GUTTER,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
}));
