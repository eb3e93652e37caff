import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { translateError } from '../../i18n';
import { playHaptic } from '../../platform/haptics';
import { createLocalChannel } from '../../platform/local-channel';
import { TextButton } from '../basics/buttons';
import { Row } from '../basics/stack';
import { Text } from '../basics/text';
import type { Action } from '../lists/list-group';
import { defineStyles } from '../theme/theme';
import { RADII, SPACING, TAB_BAR_HEIGHT } from '../theme/tokens';

const TOAST_DURATION_MS = 7_000;

interface Toast {
  message: string;
  action?: Action;
}

const toastChannel = createLocalChannel<Toast>();

export function showToast(message: string, action?: Action): void {
  toastChannel.publish({ message, action });
}

/** Runs a write that has no form: a commit plays the success haptic and a failure shows as a toast. */
export function runAction(action: () => Promise<unknown>): void {
  action().then(
    () => playHaptic('success'),
    (error: unknown) => showToast(translateError(error)),
  );
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => toastChannel.subscribe(setToast), []);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const pressAction = (): void => {
    setToast(null);
    toast?.action?.onPress();
  };
  return (
    <KeyboardAvoidingView
      role="status"
      behavior="position"
      keyboardVerticalOffset={SPACING.sm}
      contentContainerStyle={styles.content}
      style={[styles.host, { bottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.xxxl }]}
    >
      {toast && (
        <Row style={styles.toast}>
          <Text variant="secondary" color="tabBarIconSelected" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && <TextButton label={toast.action.label} color="brandFill" onPress={pressAction} />}
        </Row>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((colors) => ({
  host: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center', pointerEvents: 'box-none' },
  content: { width: '100%', alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.tabBarSelected,
  },
  message: { flex: 1, padding: SPACING.sm },
}));
