import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useFontScale } from '../theme/font-scale';
import { useColors } from '../theme/theme';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADII, SPACING, type ColorToken } from '../theme/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { getFittedFontScale } from './text-fitting';
import { Touchable, type TouchableProps } from './touchable';

/** What a component draws as a text button. Spreading `getLinkProps` into it makes it a link. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface BaseButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
}

const BUTTON_COLORS = {
  primary: ['brandFill', 'textOnBrand'],
  secondary: ['surfaceMuted', 'textPrimary'],
  destructive: ['dangerTint', 'danger'],
} as const;

interface ButtonProps extends BaseButtonProps {
  /** A screen has at most one `primary` button. */
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({ label, variant = 'primary', icon, isBusy, onPress, ...props }: ButtonProps): ReactNode {
  const colors = useColors();
  const [fillColor, textColor] = BUTTON_COLORS[variant];
  const maxFontScale = getFittedFontScale(useFontScale(), label, 'heading', icon ? 'buttonWithIcon' : 'button');
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      containerStyle={[styles.bounded, props.containerStyle]}
      style={[styles.button, { backgroundColor: colors[fillColor] }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[textColor]} />
      ) : (
        icon && <Icon name={icon} color={textColor} />
      )}
      <Text variant="heading" color={textColor} maxFontSizeMultiplier={maxFontScale} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TextButton({
  label,
  color = 'brandText',
  ...props
}: BaseButtonProps & { color?: ColorToken }): ReactNode {
  return (
    <Touchable {...props} containerStyle={[styles.bounded, props.containerStyle]} style={styles.compact}>
      <Text variant="secondary" weight="semibold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  color,
  ...props
}: BaseButtonProps & { icon: IconName; color?: ColorToken }): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={styles.compact}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

interface ChipProps extends BaseButtonProps {
  icon?: IconName;
  trailingIcon?: IconName;
  isActive?: boolean;
}

export function Chip({ label, icon, trailingIcon, isActive, ...props }: ChipProps): ReactNode {
  const colors = useColors();
  const textColor = isActive ? 'background' : 'textPrimary';
  return (
    <Touchable
      {...props}
      containerStyle={[styles.bounded, props.containerStyle]}
      style={[styles.chip, { backgroundColor: isActive ? colors.textPrimary : colors.surface }]}
    >
      {icon && <Icon name={icon} size={17} color={textColor} />}
      <Text variant="footnote" weight="semibold" color={textColor} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={textColor} />}
    </Touchable>
  );
}

const centeredRow = { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' } as const;

export const CHIP_STYLE = {
  ...centeredRow,
  gap: 6,
  minWidth: MIN_TARGET_SIZE,
  minHeight: MIN_TARGET_SIZE,
  paddingHorizontal: SPACING.lg,
  borderRadius: RADII.pill,
} as const;

const styles = StyleSheet.create({
  button: {
    ...centeredRow,
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
  compact: {
    ...centeredRow,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tile,
  },
  chip: { ...CHIP_STYLE, paddingHorizontal: SPACING.md },
  bounded: { maxWidth: '100%' },
  label: { flexShrink: 1, textAlign: 'center' },
});
