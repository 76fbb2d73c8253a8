import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wineTitle } from '#core/catalog/catalog.js';
import { WineArt } from '../../components/catalog/WineArt';
import { MatchLine } from '../../components/match/MatchLine';
import { IconButton, Row, Stack, Tap, Text } from '../../components/ui';
import { NoteDialog } from '../../components/wine/NoteDialog';
import { StarPicker } from '../../components/wine/StarPicker';
import { RADIUS, SPACE, TARGET, themedStyles, useIsCramped, useIsWideScreen } from '../../theme';
import { useSignedInAction } from '../account/flow';
import { deleteRating, rate } from './ratingActions';
import { WaitingTag } from './WaitingTag';

/** One wine of a line-up. Its height stays the same when it is rated, so the next wine's stars stay under the thumb. */
export function Pour({ wine, match, rating, visit }) {
  const { t } = useTranslation('ratings');
  const styles = useStyles();
  const navigation = useNavigation();
  const cramped = useIsCramped();
  const sideBySide = useIsWideScreen() && !cramped;
  const [noting, setNoting] = useState(null);
  const setStars = useSignedInAction((stars) => rate(wine, { stars, visit }));
  const named = { wine: wineTitle(wine) };
  return (
    <View style={[styles.pour, sideBySide && styles.sideBySide]}>
      <Tap
        role="link"
        pressedScale={0.985}
        onPress={() => navigation.push('Wine', { id: wine.id })}
        style={[styles.name, sideBySide && styles.growing]}
      >
        {!cramped && (
          <View style={styles.picture}>
            <WineArt wine={wine} />
          </View>
        )}
        <Stack grow gap="none">
          <Text variant="strong">{named.wine}</Text>
          <Row wrap={cramped} style={styles.facts}>
            {match && (
              <View style={styles.match}>
                <MatchLine match={{ ...match, reason: null }} />
              </View>
            )}
            <WaitingTag rating={rating}>
              <Text variant="caption" color="softInk" numberOfLines={1} style={styles.caption}>
                {!match?.isGroup && (rating?.note || wine.varietal)}
              </Text>
            </WaitingTag>
          </Row>
        </Stack>
      </Tap>
      <Row spread wrap gap="none" style={styles.controls}>
        <StarPicker label={t('rateWines.rate', named)} value={rating?.stars} onChange={setStars} />
        <Row gap="none" style={styles.extras}>
          {rating && (
            <>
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
            </>
          )}
        </Row>
      </Row>
      {noting && (
        <NoteDialog
          title={named.wine}
          note={noting.note}
          onSave={(note) => rate(wine, { ...(!rating && { stars: noting.stars, visit }), note })}
          onClose={() => setNoting(null)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pour: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingBottom: SPACE.md },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  growing: { flex: 1 },
  picture: { width: 44, height: 44, borderRadius: RADIUS.thumb, overflow: 'hidden' },
  facts: { minHeight: 24, rowGap: 0 },
  match: { maxWidth: '100%' },
  caption: { flexShrink: 1 },
  controls: { marginHorizontal: -SPACE.sm },
  extras: { width: 2 * TARGET },
}));
