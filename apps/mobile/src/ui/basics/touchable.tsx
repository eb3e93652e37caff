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
import { getKeyProps } from '../keyboard/key-props';
import { TransitionView } from '../motion/transition-view';
import { defineStyles } from '../theme/theme';
import { DURATIONS_MS } from '../theme/tokens';
import { detectDoubleTap } from './double-tap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** Makes it an `<a>` in a browser, which can open it in another tab. `getLinkProps` sets it. */
  href?: string;
  /** For a press that removes its row: the second tap would act on the row that takes its position. */
  ignoresDoubleTap?: boolean;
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
  ignoresDoubleTap,
  style,
  containerStyle,
  onPress,
  children,
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const shape = style ? { borderRadius: StyleSheet.flatten(style).borderRadius } : undefined;
  const handlePress = (event: GestureResponderEvent): void => {
    if (props.href && Platform.OS === 'web') {
      if (hasModifierKey(event)) return;
      event.preventDefault();
    }
    if (!(ignoresDoubleTap && event && detectDoubleTap(event.nativeEvent))) onPress?.();
  };

  return (
    <Pressable
      {...props}
      // A browser would follow the `href` of a disabled link.
      {...(props.disabled ? { href: undefined } : getKeyProps({ role, href: props.href, onPress }))}
      role={role}
      onPress={handlePress}
      style={[shape, props.disabled && styles.disabled, containerStyle]}
    >
      {({ pressed, hovered }) => {
        const content = (
          <>
            {children}
            {(pressed || hovered) && <View style={[styles.overlay, shape, pressed && styles.pressedOverlay]} />}
          </>
        );
        if (feedback === 'tint') return style ? <View style={style}>{content}</View> : content;
        return (
          <TransitionView durationMs={DURATIONS_MS.press} style={[style, pressed && styles.scaled]}>
            {content}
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
