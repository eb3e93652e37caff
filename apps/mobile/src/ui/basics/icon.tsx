import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme/theme';
import type { ColorToken } from '../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Overrides `color` with a record's resolved color. */
  colorValue?: string;
}

/** Saves every icon of the first screen a second render. After a failure each icon requests the font again. */
export function preloadIconFont(): void {
  Ionicons.loadFont().catch(() => undefined);
}

export function isIconName(name: string): name is IconName {
  return Object.hasOwn(Ionicons.glyphMap, name);
}

/** Decorative: the control that holds it carries the label. The box keeps the layout still while the font loads. */
export const Icon = memo(function Icon({ name, size = 20, color = 'textPrimary', colorValue }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colorValue ?? colors[color]} style={{ lineHeight: size }} />
    </View>
  );
});
