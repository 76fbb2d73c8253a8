import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { firstOpening, fittingOfferings } from '#core/explore/openings.js';
import { distanceKm } from '#core/valley/distance.js';
import { valleyDate } from '#core/valley/time.js';
import { ProviderArt } from '../../components/catalog/ProviderArt';
import { Sheet } from '../../components/explore/Sheet';
import { StopTag } from '../../components/explore/StopTag';
import { MatchLine } from '../../components/match/MatchLine';
import { Button, Icon, IconButton, Row, Stack, Text } from '../../components/ui';
import { formatMiles, formatMoment, formatPrice, formatTier, joinFacts } from '../../lib/format';
import { usePanel } from '../../lib/panel';
import { useOffline } from '../../stores/connection';
import { RADIUS, SPACE, themedStyles, useIsCramped } from '../../theme';
import { useComingOpenings } from '../../data/availability';
import { SaveButton } from './SaveButton';

const MAX_WIDTH = 420;

/** The first time that suits the filters, the offering to book, and what to say of them. */
function useNextTasting({ catalog, filters, openings }, winery) {
  const { t } = useTranslation('explore');
  const offerings = catalog.offeringsOf(winery.id);
  const coming = useComingOpenings(catalog, winery, !openings && offerings.length > 0);
  const known = openings ?? coming.data;
  const opening = firstOpening(known?.get(winery.id), filters);
  const offering = opening?.offering ?? fittingOfferings(offerings, filters)[0] ?? offerings[0];

  if (opening)
    return { opening, offering, words: t('preview.nextFree', { moment: formatMoment(opening.start) }) };
  if (!offering) return { words: t('preview.noTastings') };
  if (known) return { offering, words: t('preview.noneFree') };
  return { offering, words: t(coming.error ? 'availability.failed' : 'availability.checking') };
}

function Preview({ found, selection: { chosen: winery, at, total, step }, onClose }) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const navigation = useNavigation();
  const offline = useOffline();
  const cramped = useIsCramped();
  const panel = usePanel(onClose);
  const { matches, origin, stops, filters } = found;
  const { opening, offering, words } = useNextTasting(found, winery);
  const match = matches.forWinery(winery);
  const km = distanceKm(origin.position, winery);

  const book = () =>
    navigation.push('Book', {
      id: offering.id,
      date: opening && valleyDate(Date.parse(opening.start)),
      partySize: filters.partySize,
    });

  return (
    <Stack ref={panel} tabIndex={-1} role="group" aria-label={winery.name} gap="sm" style={styles.preview}>
      <Row gap="md" style={styles.top}>
        {!cramped && (
          <View style={styles.cover}>
            <ProviderArt provider={winery} />
          </View>
        )}
        <Stack grow gap="none" aria-live="polite" style={styles.words}>
          <Text variant="subheading" level={2} numberOfLines={2}>
            {winery.name}
          </Text>
          <Text variant="caption" color="softInk">
            {joinFacts(winery.appellation ?? winery.town, formatTier(winery.priceTier), formatMiles(km))}
          </Text>
          <MatchLine match={match} />
          {!match && !cramped && (
            <Text variant="caption" color="faintInk" numberOfLines={2}>
              {winery.description}
            </Text>
          )}
        </Stack>
        <View style={styles.corner}>
          <IconButton icon="close" size={20} color="softInk" label={t('close')} onPress={onClose} />
          <SaveButton winery={winery} />
        </View>
      </Row>
      {stops.has(winery.id) && <StopTag booking={stops.get(winery.id)[0]} />}
      <Row style={[styles.slot, opening && styles.free]}>
        <Icon name="time-outline" size={18} color={opening ? 'successInk' : 'softInk'} />
        <Stack grow gap="none">
          <Text variant="label" color={opening ? 'successInk' : 'softInk'}>
            {words}
          </Text>
          {offering && (
            <Text variant="caption" color="softInk" numberOfLines={1}>
              {joinFacts(formatPrice(offering), offering.title)}
            </Text>
          )}
        </Stack>
      </Row>
      <Row wrap={cramped}>
        {total > 1 && (
          <Row
            gap="none"
            role="group"
            aria-label={t('preview.position', { at: at + 1, total })}
            style={styles.steps}
          >
            <IconButton
              icon="chevron-back"
              size={20}
              label={t('preview.previous')}
              disabled={at === 0}
              onPress={() => step(-1)}
            />
            <IconButton icon="chevron-forward" size={20} label={t('preview.next')} onPress={() => step(1)} />
          </Row>
        )}
        <Button
          compact
          grow
          variant="secondary"
          title={t('preview.details')}
          onPress={() => navigation.push('Winery', { id: winery.id })}
        />
        {offering && <Button compact grow title={t('book')} disabled={offline} onPress={book} />}
      </Row>
    </Stack>
  );
}

/** The chosen winery, on a card that floats `bottom` points above the foot of a map that is `width` wide. */
export function PreviewCard({ width, bottom, onHeight, ...preview }) {
  const marginHorizontal = Math.max(SPACE.md, (width - MAX_WIDTH) / 2);
  return (
    <Sheet
      detached
      bottomInset={bottom}
      onHeight={onHeight}
      onClose={preview.onClose}
      style={{ marginHorizontal }}
    >
      <Preview {...preview} />
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  preview: { paddingHorizontal: SPACE.md + 2, paddingBottom: SPACE.md + 2, outlineWidth: 0 },
  top: { alignItems: 'flex-start' },
  cover: { width: 78, height: 78, borderRadius: RADIUS.control, overflow: 'hidden' },
  words: { gap: 1 },
  corner: { margin: -SPACE.sm, marginTop: -SPACE.md, marginLeft: -SPACE.md },
  slot: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  free: { backgroundColor: colors.successWash },
  steps: { borderRadius: RADIUS.control, backgroundColor: colors.inset },
}));
