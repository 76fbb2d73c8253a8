import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_ZOOM, MAX_ZOOM } from '#core/explore/camera.js';
import { RADIUS, themedStyles } from '../../theme';
import { IconButton } from '../ui';

export function ZoomButtons({ zoom, onZoom, style }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <View style={[styles.pair, style]}>
      <IconButton icon="add" label={t('zoomIn')} disabled={zoom >= MAX_ZOOM} onPress={() => onZoom(1)} />
      <IconButton icon="remove" label={t('zoomOut')} disabled={zoom <= MIN_ZOOM} onPress={() => onZoom(-1)} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, lift }) => ({
  pair: { borderRadius: RADIUS.pill, backgroundColor: colors.card, ...lift.mid },
}));
