import { useTranslation } from 'react-i18next';
import { likedWines, meanLevels, scoredBy, tastingsOf } from '#core/taste/palate.js';
import { isEmptyProfile } from '#core/taste/score.js';
import { Button, Loaded, Placeholder, RowCard, Screen, Stack } from '../../components/ui';
import { useCatalog } from '../../stores/catalog';
import { useCompanions } from '../../stores/companions';
import { useHasUnfinishedQuiz, useTasteProfile } from '../../stores/palate';
import { useMyRatings } from '../../stores/ratings';
import { useIsDesk } from '../../theme';
import { Answers, StyleSliders, Varietals } from './PalateSections';
import { Portrait } from './Portrait';
import { SuggestionCard } from './SuggestionCard';

function Palate({ profile, quizButton, companionsLink }) {
  const { t } = useTranslation('taste');
  const catalog = useCatalog();
  const ratings = useMyRatings();
  const isDesk = useIsDesk();
  const loved = catalog ? likedWines(tastingsOf(catalog, ratings)) : [];
  const isEmpty = isEmptyProfile(profile);
  const sideBySide = isDesk && !isEmpty;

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
        {!isEmpty && catalog && <Varietals profile={profile} wines={catalog.wines} />}
        {!isEmpty && <StyleSliders profile={profile} />}
        <RowCard icon="people-outline" title={t('titles.companions')} {...companionsLink} />
      </Stack>
    </Stack>
  );
}

export function PalateScreen({ navigation }) {
  const { t } = useTranslation('taste');
  const query = useTasteProfile();
  const isUnfinished = useHasUnfinishedQuiz();
  const count = useCompanions(({ companions }) => companions.length);
  const isEmpty = isEmptyProfile(query.data);
  const quizButton = {
    title: t(isUnfinished ? 'palate.resume' : isEmpty ? 'palate.take' : 'palate.retake'),
    onPress: () => navigation.navigate('Onboarding', { then: 'back' }),
  };
  const companionsLink = {
    caption: t('palate.company', { count }),
    onPress: () => navigation.navigate('Companions'),
  };

  return (
    <Screen wide={useIsDesk() && !isEmpty} title={t('titles.palate')}>
      <Loaded query={query}>
        {(profile) => <Palate profile={profile} quizButton={quizButton} companionsLink={companionsLink} />}
      </Loaded>
    </Screen>
  );
}

const styles = { columns: { flexDirection: 'row', alignItems: 'flex-start' } };
