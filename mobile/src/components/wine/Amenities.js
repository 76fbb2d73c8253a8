import { useTranslation } from 'react-i18next';
import { SPACE, useIsCramped } from '../../theme';
import { Icon, Row, Text } from '../ui';

const ICONS = {
  'dog friendly': 'paw-outline',
  'family friendly': 'happy-outline',
  'wheelchair accessible': 'accessibility-outline',
  'picnic area': 'basket-outline',
  'outdoor seating': 'sunny-outline',
  views: 'eye-outline',
  cave: 'flashlight-outline',
  gardens: 'flower-outline',
  art: 'color-palette-outline',
  restaurant: 'restaurant-outline',
  organic: 'leaf-outline',
  'ev charging': 'flash-outline',
};

export function Amenities({ amenities }) {
  const { t } = useTranslation();
  const width = useIsCramped() ? '100%' : '50%';
  return (
    <Row wrap role="list" style={styles.grid}>
      {amenities.map((amenity) => (
        <Row key={amenity} role="listitem" style={[styles.amenity, { width }]}>
          <Icon name={ICONS[amenity]} />
          <Text style={styles.name}>{t(`amenity.${amenity}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = {
  grid: { columnGap: 0, rowGap: SPACE.md },
  amenity: { paddingRight: SPACE.sm },
  name: { flexShrink: 1 },
};
