import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { compareText, fold } from '#core/text.js';
import { visitKey } from '#core/wine/visits.js';
import { Button, Card, Row, Stack, Text } from '../../components/ui';
import { useMatches } from '../../data/matches';
import { useMyRatings, useUnratedWines } from '../../data/ratings';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Pour } from './Pour';
import { RefusedRatings } from './RefusedRatings';

const WINES_AT_FIRST = 8;

/** My private wines that belong on this table: those rated at this visit, and this winery's that have no stars yet. */
function useAddedWines(visit) {
  const ratedHere = useMyRatings()
    .filter((rating) => rating.wine.private && rating.visit && visitKey(rating.visit) === visitKey(visit))
    .map(({ wine }) => wine);
  const unrated = useUnratedWines().filter(({ producer }) => fold(producer) === fold(visit.wineryName));
  return [...ratedHere, ...unrated].sort((a, b) => compareText(a.name, b.name) || compareText(a.id, b.id));
}

function Progress({ pours }) {
  const { t } = useTranslation('ratings');
  const styles = useStyles();
  const progress = { rated: pours.filter(({ rating }) => rating).length, total: pours.length };
  return (
    <Stack gap="sm">
      <Text variant="label" color="softInk" aria-live="polite">
        {t(progress.rated === progress.total ? 'rateWines.complete' : 'rateWines.progress', progress)}
      </Text>
      <Row gap="xs" aria-hidden>
        {pours.map(({ wine, rating }) => (
          <View key={wine.id} style={[styles.step, rating && styles.stepDone]} />
        ))}
      </Row>
    </Stack>
  );
}

/** Rates the wines of a `visit` with one tap each. `listed` says that they are a tasting's own, and not a whole cellar. */
export function RateWinesCard({ wines, listed, visit, heading }) {
  const { t } = useTranslation('ratings');
  const styles = useStyles();
  const navigation = useNavigation();
  const ratings = useMyRatings();
  const { forWine } = useMatches();
  const [whole, setWhole] = useState(false);
  const shown = listed || whole ? wines : wines.slice(0, WINES_AT_FIRST);
  const pours = [...shown, ...useAddedWines(visit)].map((wine) => ({
    wine,
    match: forWine(wine),
    rating: ratings.find(({ wineId }) => wineId === wine.id),
  }));
  return (
    <Stack>
      <RefusedRatings wineIds={pours.map(({ wine }) => wine.id)} />
      <Card flush>
        <Stack style={styles.head}>
          {heading}
          {listed ? (
            <Progress pours={pours} />
          ) : (
            <Text variant="label" color="softInk">
              {t(wines.length ? 'rateWines.wholeCellar' : 'rateWines.noWines')}
            </Text>
          )}
        </Stack>
        {pours.map((pour) => (
          <Pour key={pour.wine.id} {...pour} visit={visit} />
        ))}
        <Stack gap="none" style={styles.foot}>
          {shown.length < wines.length && (
            <Button
              compact
              variant="quiet"
              icon="chevron-down"
              title={t('rateWines.showAll', { total: wines.length })}
              onPress={() => setWhole(true)}
            />
          )}
          <Button
            compact
            variant="quiet"
            icon="add"
            title={t('rateWines.add')}
            onPress={() => navigation.navigate('KeepWine', { producer: visit.wineryName, then: 'back' })}
          />
        </Stack>
      </Card>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  head: { padding: SPACE.lg },
  step: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.line },
  stepDone: { backgroundColor: colors.amber },
  foot: { padding: SPACE.xs, borderTopWidth: 1, borderColor: colors.hairline },
}));
