import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { offerParams, wineryParams } from '#core/explore/carry.js';
import { distanceKm } from '#core/valley/distance.js';
import { offerWhen } from '../../components/booking/OfferTimes';
import { ProviderArt } from '../../components/catalog/ProviderArt';
import { Sheet } from '../../components/explore/Sheet';
import { StopTag } from '../../components/explore/StopTag';
import { MatchLine } from '../../components/match/MatchLine';
import { Button, Icon, IconButton, Row, Stack, Text } from '../../components/ui';
import { formatMiles, formatPrice, formatTier, joinFacts } from '../../lib/format';
import { usePanel } from '../../lib/panel';
import { useOffline } from '../../stores/connection';
import { RADIUS, SPACE, themedStyles, useIsCramped } from '../../theme';
import { useOffers } from '../booking/useOffers';
import { AddToDayButton } from '../day/mapButtons';
import { SaveButton } from './SaveButton';

const MAX_WIDTH = 420;

/** The pin's offer. With no day chosen, the same tasting is given its next free time. */
function usePinOffer({ catalog, offerFor, date }, winery) {
  const pinned = offerFor(winery);
  const coming = useOffers(catalog, winery, pinned ? offerParams(pinned) : {}, Boolean(pinned) && !date);
  return { ...coming, pinned, offer: date || !pinned ? pinned : coming.offerOf(pinned.offering) };
}

function Preview({ found, selection: { chosen: winery, at, total, step }, onClose }) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const navigation = useNavigation();
  const offline = useOffline();
  const cramped = useIsCramped();
  const panel = usePanel(onClose);
  const { catalog, origin, stops } = found;
  const { pinned, offer, book, ...times } = usePinOffer(found, winery);
  const match = found.matchFor(winery);
  const km = distanceKm(origin.position, winery);
  const isFree = Boolean(offer?.time);
  const whyNone = catalog.offeringsOf(winery.id).length ? 'preview.noneMatching' : 'preview.noTastings';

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
      <Row style={[styles.slot, isFree && styles.free]}>
        <Icon name="time-outline" size={18} color={isFree ? 'successInk' : 'softInk'} />
        <Stack grow gap="none">
          <Text variant="label" color={isFree ? 'successInk' : 'softInk'}>
            {offer ? offerWhen(t, offer, times) : t(whyNone)}
          </Text>
          {offer && (
            <Text variant="caption" color="softInk" numberOfLines={2}>
              {joinFacts(
                formatPrice(offer.offering),
                offer.offering.title,
                t('common:guests', { count: offer.partySize }),
              )}
            </Text>
          )}
        </Stack>
        {times.failed && !offline && (
          <IconButton icon="refresh" size={20} label={t('retry')} onPress={times.retry} />
        )}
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
          onPress={() => navigation.push('Winery', wineryParams(winery, pinned))}
        />
        {offer && <AddToDayButton winery={winery} filters={found.filters} />}
        {offer && <Button compact grow title={t('book')} disabled={offline} onPress={() => book(offer)} />}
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
