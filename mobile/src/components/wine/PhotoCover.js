import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from '../../lib/motion';
import { GUTTER, SPACE } from '../../theme';
import { ProviderArt } from '../catalog/ProviderArt';
import { Button } from '../ui';

/** A provider's cover. Several photos can be swiped, or stepped through with the counter. */
export function PhotoCover({ provider }) {
  const { t } = useTranslation('wine');
  const pager = useRef(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const animated = !useReducedMotion();
  const { photos } = provider;
  if (photos.length < 2) return <ProviderArt provider={provider} />;

  const position = { number: shown + 1, total: photos.length };
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => width && setShown(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photo) => (
          <View key={photo} style={{ width, height: '100%' }}>
            <ProviderArt provider={provider} photo={photo} />
          </View>
        ))}
      </ScrollView>
      <Button
        compact
        variant="secondary"
        icon="images-outline"
        title={t('photos.position', position)}
        label={t('photos.next', position)}
        onPress={() => pager.current.scrollTo({ x: ((shown + 1) % photos.length) * width, animated })}
        style={styles.counter}
      />
    </View>
  );
}

const styles = { fill: { flex: 1 }, counter: { position: 'absolute', right: GUTTER, bottom: SPACE.md } };
