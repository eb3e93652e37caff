import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { defineStyles, useIsWideLayout } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import type { FormFrameProps } from './form-frame.types';

/** `Modal` traps the focus and closes on Escape. The form fills a narrow window and is a dialog in a wide one. */
export function FormFrame({ title, onClose, children }: FormFrameProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  if (!useIsFocused()) return null;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={isWide ? styles.scrim : styles.fullScreen}>
        <View style={isWide ? styles.dialog : styles.fullScreen}>{children}</View>
      </View>
    </Modal>
  );
}

const useStyles = defineStyles((colors) => ({
  fullScreen: { flex: 1, backgroundColor: colors.background },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: 480,
    maxHeight: '100%',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
}));
