import { useTranslation } from 'react-i18next';
import { NEARBY_KM } from '#core/valley/distance.js';
import { Banner } from '../../components/explore/Banner';
import { formatMiles } from '../../lib/format';
import { CENTER, chooseOrigin, DEVICE } from '../../stores/origin';
import { originName } from './OriginDialog';

/**
 * Says why distances are not measured from the device, with the one step that helps. When `changeable`, it also
 * names a place that the traveler chose, for a screen that has no other way to change it.
 */
export function OriginBanner({ origin, changeable, onChoose, ...banner }) {
  const { t } = useTranslation('map');
  const { problem, choice, source } = origin;
  if (!problem && !(changeable && choice !== DEVICE)) return null;
  const words = { distance: formatMiles(NEARBY_KM), origin: originName(t, source) };
  return (
    <Banner
      icon="navigate-outline"
      message={t(problem ? `origin.problem.${problem}` : 'origin.chosen', words)}
      action={t(problem ? `origin.remedy.${problem}` : 'origin.change')}
      onPress={problem === 'far' ? () => chooseOrigin(CENTER, origin) : onChoose}
      {...banner}
    />
  );
}
