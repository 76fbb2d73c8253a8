import { useTranslation } from 'react-i18next';
import { viewTest } from '#core/explore/camera.js';
import { Banner } from '../../components/explore/Banner';
import { NoResults } from './NoResults';
import { OriginBanner } from './OriginBanner';

/** The most important notice for the map, if any. It leaves out what the list beside it already says. */
export function MapNotice({ found, scene, alone, onChange, onShowAll, onChooseOrigin }) {
  const { t } = useTranslation('map');
  const { results, origin } = found;
  if (!results.length) return alone && <NoResults slim floating found={found} onChange={onChange} />;
  if (!results.some(viewTest(scene.camera, scene.size)))
    return (
      <Banner
        floating
        icon="map-outline"
        message={t('none.inView')}
        action={t('none.showAll')}
        onPress={onShowAll}
      />
    );
  return (
    alone &&
    origin.problem !== 'unasked' && <OriginBanner floating origin={origin} onChoose={onChooseOrigin} />
  );
}
