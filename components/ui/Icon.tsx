import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import type { ColorName } from '../../src/theme/colors';
import { RADIUS } from '../../src/theme/metrics';
import { useColors } from '../../src/theme/theme';
import { layout } from './layout';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color = 'accent' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={[layout.centered, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}

interface TileProps extends IconProps {
  background?: ColorName;
  round?: boolean;
}

export function IconTile({ size = 42, background = 'tint', round, ...icon }: TileProps) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: round ? RADIUS.round : RADIUS.tile };
  return (
    <View style={[layout.centered, shape, { backgroundColor: colors[background] }]}>
      <Icon {...icon} size={Math.round(size / 2)} />
    </View>
  );
}
