import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { WINE_STYLES } from '#core/catalog/vocabulary.js';
import { favoritesOf } from '#core/taste/palate.js';
import { isEmptyProfile } from '#core/taste/score.js';
import { MIN_LOVED, shownPalate } from '#core/taste/shownPalate.js';
import { PalateSummary } from '../../components/taste/PalateSummary';
import { SuggestionEvidence } from '../../components/taste/SuggestionEvidence';
import { Button, Card, Failure, Loaded, Placeholder, Screen, Section, toast } from '../../components/ui';
import { useAcceptPalate } from '../../data/history';
import { useTasteProfile } from '../../data/palate';
import { useMyRatings, useSavedRatings } from '../../data/ratings';
import { joinWords } from '../../lib/words';
import { useOffline } from '../../stores/connection';
import { dropQuizDraft } from '../../stores/quizDrafts';
import { Portrait } from '../taste/Portrait';

function Evidence({ wines }) {
  const { t } = useTranslation('history');
  const styles = WINE_STYLES.filter((each) => wines.some((wine) => wine.style === each));
  const grapes = favoritesOf(wines.filter(({ varietal }) => varietal)).map(({ varietal }) => varietal);
  const title = t('palate.loved', {
    count: wines.length,
    styles: joinWords(styles.map((each) => t(`taste:plural.${each}`))),
  });
  return (
    <Section minor title={title} subtitle={t('palate.grapes', { grapes: joinWords(grapes) })}>
      <SuggestionEvidence wines={wines} />
    </Section>
  );
}

/** A page that offers the palate which my ratings show, below its children. */
export function PalateOffer({ onBack, children }) {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const offline = useOffline();
  const saved = useSavedRatings();
  const ratings = useMyRatings();
  const shown = useMemo(() => shownPalate(ratings), [ratings]);
  const current = useTasteProfile().data;
  const edit = useAcceptPalate();
  const hasPalate = !isEmptyProfile(current);

  function onSuccess() {
    toast(t('palate.saved'));
    navigation.popTo('Tabs', { screen: 'Home' });
    dropQuizDraft('me');
  }
  const accept = () => edit.mutate(shown.profile, { onSuccess });
  const leave = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));

  const footer = shown ? (
    <>
      <Failure error={edit.error} />
      <Button title={t('palate.accept')} busy={edit.isPending} disabled={offline} onPress={accept} />
      <Button
        compact
        variant="quiet"
        title={t(hasPalate ? 'palate.keep' : 'palate.decline')}
        onPress={leave}
      />
    </>
  ) : (
    <Button title={t('palate.finish')} onPress={leave} />
  );

  // Ratings that could not be refreshed would show a palate without the history that was just imported.
  const fresh = saved.error ? { error: saved.error, refetch: saved.refetch } : saved;
  return (
    <Screen title={t('palate.title')} onBack={onBack} footer={!saved.error && footer}>
      {children}
      <Loaded query={fresh}>
        {() =>
          shown ? (
            <>
              <Portrait profile={shown.profile} loved={shown.loved} saidLabel={t('palate.legend')} />
              <Section title={t('palate.evidence')} subtitle={t('palate.estimated')}>
                {shown.evidence.map((evidence) => (
                  <Evidence key={evidence.style} wines={evidence.wines} />
                ))}
              </Section>
              {hasPalate && (
                <Card>
                  <PalateSummary profile={current} title={t('palate.replaces')} />
                </Card>
              )}
            </>
          ) : (
            <Placeholder
              icon="wine-outline"
              title={t('palate.tooFew')}
              message={t('palate.tooFewWhy', { count: MIN_LOVED })}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
