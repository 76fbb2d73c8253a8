// The page of a wine that the catalog does not list: a private one, or one archived since I rated or booked it.
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { wineTitle } from '#core/catalog/catalog.js';
import { compareLevels } from '#core/wine/breakdown.js';
import { similarWines } from '#core/wine/similar.js';
import { WineCard } from '../../components/catalog/cards';
import { WineArt } from '../../components/catalog/WineArt';
import { MatchLine } from '../../components/match/MatchLine';
import {
  Button,
  Card,
  FoldingRow,
  Notice,
  Screen,
  Section,
  Shelf,
  Stack,
  Tag,
  Text,
} from '../../components/ui';
import { LevelTracks } from '../../components/wine/LevelTracks';
import { WhyThisMatch } from '../../components/wine/WhyThisMatch';
import { joinFacts } from '../../lib/format';
import { useMatches } from '../../data/matches';
import { useMyRatings } from '../../data/ratings';
import { QuizInvitation } from '../wine/QuizInvitation';
import { MyRating } from './MyRating';
import { removeWine } from './ratingActions';
import { RefusedRatings } from './RefusedRatings';

function Taste({ wine, onEdit }) {
  const { t } = useTranslation('ratings');
  const { mine } = useMatches();
  const levels = compareLevels(wine, null);
  if (mine.wineMatch(wine)) return <WhyThisMatch wine={wine} matcher={mine} />;
  if (levels.some(({ level }) => level !== null))
    return (
      <Section title={t('own.taste')}>
        <Card>
          <LevelTracks levels={levels} varietal={wine.varietal} />
        </Card>
        {!mine.personalized && <QuizInvitation title={t('own.quiz')} />}
      </Section>
    );
  return (
    wine.private && (
      <Notice
        tone="neutral"
        message={t(wine.varietal ? 'own.unknownGrape' : 'own.noGrape', { varietal: wine.varietal })}
      >
        <Button compact variant="secondary" title={t('own.chooseGrape')} onPress={onEdit} />
      </Notice>
    )
  );
}

export function UnlistedWineScreen({ wine, catalog }) {
  const { t } = useTranslation('ratings');
  const navigation = useNavigation();
  const { forWine } = useMatches();
  const rating = useMyRatings().find(({ wineId }) => wineId === wine.id);
  const similar = useMemo(() => (wine.varietal ? similarWines(catalog, wine) : []), [catalog, wine]);
  const match = forWine(wine);
  const edit = () => navigation.navigate('KeepWine', { id: wine.id });
  const remove = () => {
    navigation.goBack();
    removeWine(wine, rating);
  };
  return (
    <Screen title={wineTitle(wine)} cover={<WineArt wine={wine} large />}>
      <Stack>
        <Stack gap="xs">
          <Text variant="eyebrow" color="softInk">
            {joinFacts(wine.varietal, wine.style && t(`style.${wine.style}`))}
          </Text>
          <Text variant="title" level={1}>
            {wineTitle(wine)}
          </Text>
          <Text variant="strong" color="softInk">
            {wine.producer}
          </Text>
        </Stack>
        <Tag
          icon={wine.private ? 'lock-closed-outline' : 'archive-outline'}
          title={t(wine.private ? 'own.privateNote' : 'own.archivedNote')}
        />
        {match && (
          <Stack gap="none">
            <MatchLine match={{ ...match, reason: null }} />
            {wine.private && (
              <Text variant="caption" color="softInk">
                {t('own.estimated', { varietal: wine.varietal })}
              </Text>
            )}
          </Stack>
        )}
      </Stack>
      <RefusedRatings wineIds={[wine.id]} />
      <MyRating key={wine.id} wine={wine} />
      <Taste wine={wine} onEdit={edit} />
      <Shelf title={t('own.similar')}>
        {similar.map((other) => (
          <WineCard key={other.id} as="shelf" wine={other} match={forWine(other)} />
        ))}
      </Shelf>
      {wine.private && (
        <FoldingRow>
          <Button grow variant="secondary" icon="create-outline" title={t('own.edit')} onPress={edit} />
          <Button grow variant="danger" icon="trash-outline" title={t('own.remove')} onPress={remove} />
        </FoldingRow>
      )}
    </Screen>
  );
}
