import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { favorites } from '#core/recommend/rows.js';
import { WineCard } from '../../components/catalog/cards';
import { Button, Shelf } from '../../components/ui';
import { Stars } from '../../components/wine/Stars';
import { useMyRatings } from '../../data/ratings';

export function Favorites({ catalog }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const ratings = useMyRatings();
  const seeAll = (
    <Button
      compact
      variant="quiet"
      title={t('seeAll')}
      label={t('favorites.seeAll')}
      onPress={() => navigation.navigate('MyRatings')}
    />
  );
  return (
    <Shelf title={t('favorites.title')} subtitle={t('favorites.subtitle')} action={seeAll}>
      {favorites(catalog, ratings).map(({ wine, stars }) => (
        <WineCard key={wine.id} as="shelf" wine={wine}>
          <Stars value={stars} />
        </WineCard>
      ))}
    </Shelf>
  );
}
