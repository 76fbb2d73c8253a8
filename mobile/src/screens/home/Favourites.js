import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { favourites } from '#core/recommend/rows.js';
import { WineCard } from '../../components/catalog/cards';
import { Button, Shelf } from '../../components/ui';
import { Stars } from '../../components/wine/Stars';
import { useMyRatings } from '../../stores/ratings';

export function Favourites({ catalog }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const ratings = useMyRatings();
  const seeAll = (
    <Button
      compact
      variant="quiet"
      title={t('seeAll')}
      label={t('favourites.seeAll')}
      onPress={() => navigation.navigate('MyRatings')}
    />
  );
  return (
    <Shelf title={t('favourites.title')} subtitle={t('favourites.subtitle')} action={seeAll}>
      {favourites(catalog, ratings).map(({ wine, stars }) => (
        <WineCard key={wine.id} as="shelf" wine={wine}>
          <Stars value={stars} />
        </WineCard>
      ))}
    </Shelf>
  );
}
