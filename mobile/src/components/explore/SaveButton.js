import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';

export function SaveButton({ winery, saved, onToggle, ...props }) {
  const { t } = useTranslation('explore');
  return (
    <IconButton
      role="checkbox"
      aria-checked={saved}
      haptic="select"
      icon={saved ? 'heart' : 'heart-outline'}
      color={saved ? 'amberInk' : 'softInk'}
      label={t('save', { name: winery.name })}
      onPress={() => onToggle(winery.id)}
      {...props}
    />
  );
}
