import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import { useSaveToggle } from '../wine/useSaveToggle';

export function SaveButton({ winery, style }) {
  const { t } = useTranslation('explore');
  const { saved, ...toggle } = useSaveToggle(winery);
  return (
    <IconButton
      role="checkbox"
      aria-checked={saved}
      haptic="select"
      icon={saved ? 'heart' : 'heart-outline'}
      color={saved ? 'amberInk' : 'softInk'}
      label={t('save', { name: winery.name })}
      style={style}
      {...toggle}
    />
  );
}
