import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import {useTheme} from '../theme';

/** A decorative icon. `color` is a theme token name or a colour value. */
export function Icon({name, size = 22, color = 'label', style}) {
  const {colors} = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
