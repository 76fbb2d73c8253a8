import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/explore/Banner';
import { SPACE } from '../../theme';
import { NoResults } from './NoResults';
import { OriginBanner } from './OriginBanner';

/** What the list would say, for a map that has no list beside it. It has a row of its own, so it covers no marker. */
export function MapNotice({ found, onChange, onChooseOrigin }) {
  const { results, checking, origin } = found;
  const isEmpty = !results.length && !checking;
  if (!isEmpty && (origin.problem ?? 'unasked') === 'unasked') return null;
  return (
    <View style={styles.row}>
      {isEmpty ? (
        <NoResults slim found={found} onChange={onChange} />
      ) : (
        <OriginBanner origin={origin} onChoose={onChooseOrigin} />
      )}
    </View>
  );
}

/** Lies over a part of the map that has no results. */
export function NoneInView({ onShowAll }) {
  const { t } = useTranslation('map');
  return (
    <Banner
      floating
      icon="map-outline"
      message={t('none.inView')}
      action={t('none.showAll')}
      onPress={onShowAll}
    />
  );
}

const styles = { row: { padding: SPACE.xs } };
