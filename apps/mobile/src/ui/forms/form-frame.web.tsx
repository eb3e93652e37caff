import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../platform/keyboard';
import { ToastHost } from '../feedback/toast-host';
import { StackedModal } from '../overlays/stacked-modal';
import { defineStyles, useHasCenteredDialogs, useScaledWidth } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import type { FormFrameProps } from './form-frame.types';

/** Holds the colors of `ColorPicker` in one row. */
const DIALOG_WIDTH = 544;

/** `Modal` traps the focus and closes on Escape. The form fills a narrow window and is a dialog in a wider one. */
export function FormFrame({ title, onClose, children }: FormFrameProps): ReactNode {
  const styles = useStyles();
  const isDialog = useHasCenteredDialogs();
  const width = useScaledWidth(DIALOG_WIDTH);
  const { top, left, right } = useSafeAreaInsets();
  const margins = { marginTop: top, marginLeft: left, marginRight: right, marginBottom: useKeyboardHeight() };
  if (!useIsFocused()) return null;
  return (
    <StackedModal aria-label={title} onRequestClose={onClose}>
      <View style={isDialog ? styles.scrim : styles.fullScreen}>
        {isDialog && <View style={styles.topSpace} />}
        <View style={[isDialog ? [styles.dialog, { width }] : styles.fullScreen, margins]}>{children}</View>
        <ToastHost />
      </View>
    </StackedModal>
  );
}

const useStyles = defineStyles((colors) => ({
  fullScreen: { flex: 1, backgroundColor: colors.background },
  scrim: {
    flex: 1,
    alignItems: 'center',
    padding: SPACING.xxl,
    backgroundColor: colors.scrim,
  },
  // A vertically centered dialog would move under the pointer whenever a field appears.
  topSpace: { height: '6%', flexShrink: 1_000 },
  dialog: {
    flexShrink: 1,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.surfaceSelected,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
}));
