import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useColors } from '../../theme';

/** Decoration only: whatever holds an icon gives the spoken name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'softInk', style }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color] ?? color} style={style} aria-hidden />;
});
