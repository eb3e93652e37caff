import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TransitionView } from '../motion/transition-view';
import { defineStyles } from '../theme/theme';
import { DURATIONS_MS } from '../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** Buttons scale and rows tint. */
  feedback?: 'scale' | 'tint';
  style?: StyleProp<ViewStyle>;
  /** Layout within the parent, such as `flex`. */
  containerStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** react-native-web activates only buttons with the space bar. */
const SPACE_ACTIVATED_ROLES: unknown[] = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of everything that can be pressed. */
export function Touchable({
  feedback = 'scale',
  role = 'button',
  style,
  containerStyle,
  onPress,
  children,
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const shape = { borderRadius: StyleSheet.flatten(style ?? {}).borderRadius };
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress?.();
  };

  return (
    <Pressable
      {...props}
      {...(SPACE_ACTIVATED_ROLES.includes(role) && { onKeyDown: handleKeyDown })}
      role={role}
      onPress={() => onPress?.()}
      style={[shape, props.disabled && styles.disabled, containerStyle]}
    >
      {({ pressed, hovered }) => {
        const overlay = (pressed || hovered) && (
          <View style={[styles.overlay, shape, pressed && styles.pressedOverlay]} />
        );
        return feedback === 'tint' ? (
          <View style={style}>
            {children}
            {overlay}
          </View>
        ) : (
          <TransitionView durationMs={DURATIONS_MS.press} style={[style, pressed && styles.scaled]}>
            {children}
            {overlay}
          </TransitionView>
        );
      }}
    </Pressable>
  );
}

const useStyles = defineStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none', backgroundColor: colors.hoverOverlay },
  pressedOverlay: { backgroundColor: colors.pressedOverlay },
  scaled: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
}));
