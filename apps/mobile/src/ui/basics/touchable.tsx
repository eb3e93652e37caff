import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TransitionView } from '../motion/transition-view';
import { defineStyles } from '../theme/theme';
import { DURATIONS_MS } from '../theme/tokens';
import { getKeyProps } from './key-props';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** Makes it an `<a>` in a browser, which can open it in another tab. `getLinkProps` sets it. */
  href?: string;
  /** Buttons scale and rows tint. */
  feedback?: 'scale' | 'tint';
  style?: StyleProp<ViewStyle>;
  /** Layout within the parent, such as `flex`. */
  containerStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function hasModifierKey(event: GestureResponderEvent): boolean {
  const { ctrlKey, metaKey, shiftKey } = event.nativeEvent as unknown as MouseEvent;
  return Boolean(ctrlKey || metaKey || shiftKey);
}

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
  const handlePress = (event: GestureResponderEvent): void => {
    if (props.href && Platform.OS === 'web') {
      if (hasModifierKey(event)) return;
      event.preventDefault();
    }
    onPress?.();
  };

  return (
    <Pressable
      {...props}
      {...(!props.disabled && getKeyProps({ role, href: props.href, onPress }))}
      role={role}
      onPress={handlePress}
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
