import { RECORD_COLORS } from '@libreta/domain';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecordColor } from '../theme/record-color';
import { ColorSchemeContext } from '../theme/theme';
import { RADII } from '../theme/tokens';
import { Icon, type IconName } from './icon';

/** 14% and 20% as the alpha digits of a hex color. */
const TINT_ALPHA = { light: '24', dark: '33' };

interface IconTileProps {
  icon?: IconName;
  /** A six-digit hex color, as records store it. */
  color?: string;
  /** Drawn in place of `icon`. */
  children?: ReactNode;
}

export function IconTile({ icon, color = RECORD_COLORS.gray.light, children }: IconTileProps): ReactNode {
  const colorValue = useRecordColor(color);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colorValue + TINT_ALPHA[use(ColorSchemeContext)] }]}>
      {icon ? <Icon name={icon} colorValue={colorValue} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADII.tile, alignItems: 'center', justifyContent: 'center' },
});
