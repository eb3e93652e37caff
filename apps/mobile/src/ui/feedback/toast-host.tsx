import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../platform/keyboard';
import { TextButton } from '../basics/buttons';
import { FittedText } from '../basics/fitted-text';
import { Row } from '../basics/stack';
import { Text } from '../basics/text';
import { formatShortcut, useUndoShortcut } from '../keyboard/shortcuts';
import { TransitionView } from '../motion/transition-view';
import { useDelayedVisibility } from '../motion/use-delayed-visibility';
import { useFontScale } from '../theme/font-scale';
import { defineStyles, useIsWideLayout } from '../theme/theme';
import { DURATIONS_MS, RADII, SPACING, TAB_BAR_HEIGHT } from '../theme/tokens';
import { hideToast, useHostedToast, useToastClearance, type Toast } from './toast';

const TOAST_DURATION_MS = 7_000;
const MAX_TOAST_WIDTH = 480;
/** When the message would get less than this, times the font scale, the action moves under it. */
const MIN_MESSAGE_WIDTH = 140;

function ToastView({ message, action, isUndo }: Toast): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const isWide = useIsWideLayout();
  const hasEntered = useDelayedVisibility(true);
  const [isFocused, setIsFocused] = useState(false);
  const pressAction = (): void => {
    hideToast();
    action?.onPress();
  };
  useUndoShortcut(isUndo ? pressAction : undefined);
  useEffect(() => {
    if (isFocused) return undefined;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);

  return (
    <TransitionView
      durationMs={DURATIONS_MS.segment}
      style={[styles.toast, { maxWidth: MAX_TOAST_WIDTH * fontScale }, !hasEntered && styles.enteringToast]}
    >
      <FittedText
        container="card"
        variant="secondary"
        color="tabBarIconSelected"
        style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        {message}
      </FittedText>
      {action && (
        <Row>
          <TextButton
            label={action.label}
            color="brandFill"
            onPress={pressAction}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
          {isUndo && isWide && (
            <Text variant="footnote" color="tabBarIcon" style={styles.shortcut}>
              {formatShortcut('Z')}
            </Text>
          )}
        </Row>
      )}
    </TransitionView>
  );
}

/** The app has one, and so has each open form and sheet. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const toast = useHostedToast();
  const restingBottom = useSafeAreaInsets().bottom + (useIsWideLayout() ? SPACING.xxl : TAB_BAR_HEIGHT + SPACING.xxxl);
  const bottom = Math.max(restingBottom, useKeyboardHeight() + useToastClearance() + SPACING.sm);
  return (
    <View aria-live="polite" role={toast ? 'status' : undefined} style={[styles.host, { bottom }]}>
      {toast && <ToastView key={toast.id} {...toast} />}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  host: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.tabBarSelected,
  },
  enteringToast: { opacity: 0, transform: [{ translateY: SPACING.sm }] },
  message: { flexGrow: 1, flexShrink: 1, padding: SPACING.sm },
  shortcut: { paddingRight: SPACING.sm },
}));
