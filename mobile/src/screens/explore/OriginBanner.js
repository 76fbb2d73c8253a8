import { useTranslation } from 'react-i18next';
import { NEARBY_KM } from '#core/valley/distance.js';
import { Banner } from '../../components/explore/Banner';
import { formatMiles } from '../../lib/format';
import { CENTER, chooseOrigin } from '../../stores/origin';

/** Says why distances are not measured from the device, with the one step that helps; otherwise nothing. */
export function OriginBanner({ origin: { problem }, onChoose, ...banner }) {
  const { t } = useTranslation('explore');
  if (!problem) return null;
  return (
    <Banner
      icon="navigate-outline"
      message={t(`origin.problem.${problem}`, { distance: formatMiles(NEARBY_KM) })}
      action={t(`origin.remedy.${problem}`)}
      onPress={problem === 'far' ? () => chooseOrigin(CENTER) : onChoose}
      {...banner}
    />
  );
}
