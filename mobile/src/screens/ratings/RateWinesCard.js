import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wineTitle } from '#core/catalog/catalog.js';
import { winesWithIds } from '#core/wine/tastings.js';
import { WineArt } from '../../components/catalog/WineArt';
import { Card, IconButton, Row, Stack, Tap, Text } from '../../components/ui';
import { NoteDialog } from '../../components/wine/NoteDialog';
import { StarPicker } from '../../components/wine/StarPicker';
import { useCatalog } from '../../data/catalog';
import { useMyRatings } from '../../data/ratings';
import { RADIUS, SPACE, themedStyles, useIsCramped } from '../../theme';
import { deleteRating, rate } from './ratingActions';
import { RefusedRatings } from './RefusedRatings';
import { WaitingTag } from './WaitingTag';

function Pour({ wine, rating }) {
  const { t } = useTranslation('ratings');
  const styles = useStyles();
  const navigation = useNavigation();
  const [noting, setNoting] = useState(null);
  const named = { wine: wineTitle(wine) };
  return (
    <Stack gap="xs" style={styles.pour}>
      <Tap
        role="link"
        pressedScale={0.985}
        onPress={() => navigation.push('Wine', { id: wine.id })}
        style={styles.name}
      >
        {!useIsCramped() && (
          <View style={styles.picture}>
            <WineArt wine={wine} />
          </View>
        )}
        <Stack grow gap="none">
          <Text variant="strong">{named.wine}</Text>
          <Text variant="caption" color="softInk" numberOfLines={2}>
            {rating?.note || wine.varietal}
          </Text>
        </Stack>
      </Tap>
      <Row spread wrap gap="none" style={styles.controls}>
        <StarPicker
          label={t('rateWines.rate', named)}
          value={rating?.stars}
          onChange={(stars) => rate(wine.id, { stars })}
        />
        {rating && (
          <Row gap="none">
            <IconButton
              icon="create-outline"
              size={20}
              color="softInk"
              label={t('rateWines.note', named)}
              onPress={() => setNoting(rating)}
            />
            <IconButton
              icon="trash-outline"
              size={20}
              color="softInk"
              label={t('rateWines.delete', named)}
              onPress={() => deleteRating(rating)}
            />
          </Row>
        )}
      </Row>
      <WaitingTag rating={rating} />
      {noting && (
        <NoteDialog
          title={named.wine}
          note={noting.note}
          onSave={(note) => rate(wine.id, { ...(!rating && { stars: noting.stars }), note })}
          onClose={() => setNoting(null)}
        />
      )}
    </Stack>
  );
}

/** Rates a tasting's wines with one tap each, for someone who is signed in. Nothing if none of them is listed. */
export function RateWinesCard({ wineIds }) {
  const { t } = useTranslation('ratings');
  const styles = useStyles();
  const catalog = useCatalog();
  const ratings = useMyRatings();
  const wines = catalog ? winesWithIds(catalog, wineIds) : [];
  if (!wines.length) return null;

  const pours = wines.map((wine) => ({ wine, rating: ratings.find(({ wineId }) => wineId === wine.id) }));
  const progress = { rated: pours.filter(({ rating }) => rating).length, total: wines.length };
  return (
    <Stack>
      <RefusedRatings wineIds={wineIds} />
      <Card flush>
        <Stack gap="sm" style={styles.head}>
          <Text variant="label" color="softInk" aria-live="polite">
            {t(progress.rated === progress.total ? 'rateWines.complete' : 'rateWines.progress', progress)}
          </Text>
          <Row gap="xs" aria-hidden>
            {pours.map(({ wine, rating }) => (
              <View key={wine.id} style={[styles.step, rating && styles.stepDone]} />
            ))}
          </Row>
        </Stack>
        {pours.map((pour) => (
          <Pour key={pour.wine.id} {...pour} />
        ))}
      </Card>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  head: { padding: SPACE.lg },
  step: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.line },
  stepDone: { backgroundColor: colors.amber },
  pour: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  picture: { width: 44, height: 44, borderRadius: RADIUS.thumb, overflow: 'hidden' },
  controls: { marginHorizontal: -SPACE.sm },
}));
