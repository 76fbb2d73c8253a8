import { useTranslation } from 'react-i18next';
import { onDemand } from '../../lib/onDemand';
import { toast } from '../ui';

// With its animation and gesture libraries it is a third of the web app, so the map does not wait for it.
const SlidingSheet = onDemand(() => import('./SlidingSheet'));

export const preloadSheet = SlidingSheet.preload;

/** A bottom sheet that is open for as long as it is mounted, so it has no closed state to get stuck in. */
export function Sheet(props) {
  const { t } = useTranslation('explore');
  function giveUp() {
    toast(t('sheetFailed'), { tone: 'danger' });
    props.onClose();
  }
  return <SlidingSheet onFailure={giveUp} {...props} />;
}
