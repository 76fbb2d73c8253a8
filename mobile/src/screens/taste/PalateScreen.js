import { useTranslation } from 'react-i18next';
import { likedWines, meanLevels, scoredBy, ratedWinesOf } from '#core/taste/palate.js';
import { isEmptyProfile } from '#core/taste/score.js';
import { Button, Loaded, Placeholder, RowCard, Screen, Section, Stack } from '../../components/ui';
import { useCatalog } from '../../data/catalog';
import { useCompanions, useCompanionsQuery } from '../../data/companions';
import { useProfileConflict, useTasteProfile } from '../../data/palate';
import { useHasUnfinishedQuiz } from '../../stores/quizDrafts';
import { useMyRatings } from '../../data/ratings';
import { useIsWideScreen } from '../../theme';
import { AvoidedGrapes } from './AvoidedGrapes';
import { PalateChoice } from './PalateChoice';
import { Answers, StyleSliders, Varietals } from './PalateSections';
import { Portrait } from './Portrait';
import { SuggestionCard } from './SuggestionCard';
import { useWinesForMe } from './useWinesForMe';

function Palate({ profile, quizButton, companionsLink }) {
  const { t } = useTranslation('taste');
  const catalog = useCatalog();
  const wines = useWinesForMe();
  const ratings = useMyRatings();
  const isWide = useIsWideScreen();
  const loved = catalog ? likedWines(ratedWinesOf(catalog, ratings)) : [];
  const isEmpty = isEmptyProfile(profile);
  const sideBySide = isWide && !isEmpty;

  return (
    <Stack gap="xl" style={sideBySide && styles.columns}>
      <Stack gap="xl" grow={sideBySide}>
        {!isEmpty && <Portrait profile={profile} loved={loved} />}
        <SuggestionCard />
        {isEmpty ? (
          <Placeholder icon="wine-outline" title={t('palate.none.title')} message={t('palate.none.message')}>
            <Button {...quizButton} />
          </Placeholder>
        ) : (
          <Stack>
            <Answers profile={profile} shown={meanLevels(scoredBy(profile, null, loved))} />
            <Button variant="secondary" icon="refresh" {...quizButton} />
          </Stack>
        )}
      </Stack>
      <Stack gap="xl" grow={sideBySide}>
        {!isEmpty && <Varietals profile={profile} wines={wines} />}
        <AvoidedGrapes profile={profile} />
        {!isEmpty && <StyleSliders profile={profile} />}
        <RowCard icon="people-outline" title={t('titles.companions')} {...companionsLink} />
      </Stack>
    </Stack>
  );
}

export function PalateScreen({ navigation }) {
  const { t } = useTranslation('taste');
  const query = useTasteProfile();
  const conflict = useProfileConflict();
  const isUnfinished = useHasUnfinishedQuiz();
  const count = useCompanions().length;
  const hasLoaded = Boolean(useCompanionsQuery().data);
  const isEmpty = isEmptyProfile(query.data);
  const quizButton = {
    title: t(isUnfinished ? 'palate.resume' : isEmpty ? 'palate.take' : 'palate.retake'),
    onPress: () => navigation.navigate('Onboarding', { then: 'back' }),
  };
  const companionsLink = {
    caption: (hasLoaded || count > 0) && t('palate.company', { count }),
    onPress: () => navigation.navigate('Companions'),
  };

  return (
    <Screen wide={useIsWideScreen() && !isEmpty} title={t('titles.palate')}>
      {conflict && (
        <Section title={t('choice.title')} subtitle={t('choice.message')}>
          <PalateChoice conflict={conflict} />
        </Section>
      )}
      <Loaded query={query}>
        {(profile) => <Palate profile={profile} quizButton={quizButton} companionsLink={companionsLink} />}
      </Loaded>
    </Screen>
  );
}

const styles = { columns: { flexDirection: 'row', alignItems: 'flex-start' } };
