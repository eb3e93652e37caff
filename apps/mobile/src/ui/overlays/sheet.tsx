import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTranslate } from '../../i18n';
import { IconButton } from '../basics/buttons';
import { Row } from '../basics/stack';
import { Text } from '../basics/text';
import { TransitionView } from '../motion/transition-view';
import { defineStyles, useIsWideLayout } from '../theme/theme';
import { DURATIONS_MS, RADII, SPACING } from '../theme/tokens';

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

/** `getKeyProps` reads `data-sheet` in a browser. */
const SHEET_ATTRIBUTES = { dataSet: { sheet: true } };

/** Follows `isVisible` one frame late on opening and one exit transition late on closing. */
function useDelayedVisibility(isVisible: boolean): boolean {
  const [wasVisible, setWasVisible] = useState(false);
  useEffect(() => {
    if (isVisible === wasVisible) return;
    const timer = setTimeout(() => setWasVisible(isVisible), isVisible ? 16 : DURATIONS_MS.sheetOut);
    return () => clearTimeout(timer);
  }, [isVisible, wasVisible]);
  return wasVisible;
}

/** A bottom sheet on a phone and a centered dialog on a wide screen. */
export function Sheet({ isVisible, title, onClose, children }: SheetProps): ReactNode {
  const t = useCommonTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const wasVisible = useDelayedVisibility(isVisible);
  if (!isVisible && !wasVisible) return null;

  const isOpen = isVisible && wasVisible;
  const durationMs = isVisible ? DURATIONS_MS.sheetIn : DURATIONS_MS.sheetOut;
  const margins = { marginTop: insets.top + SPACING.xxxl, marginBottom: insets.bottom + SPACING.sm };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, isWide && styles.centeredFrame]}>
        <TransitionView durationMs={durationMs} style={[styles.scrim, !isOpen && styles.transparent]}>
          <View style={styles.dismissArea} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        </TransitionView>
        <TransitionView
          {...SHEET_ATTRIBUTES}
          durationMs={durationMs}
          style={[styles.sheet, margins, !isOpen && styles.closedSheet]}
        >
          <Row gap="sm" style={styles.header}>
            <Text variant="cardTitle" headingLevel={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </TransitionView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: SPACING.sm },
  centeredFrame: { justifyContent: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  dismissArea: { flex: 1 },
  transparent: { opacity: 0 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  closedSheet: { opacity: 0, transform: [{ translateY: 48 }] },
  header: { paddingLeft: SPACING.xl, paddingRight: SPACING.sm, paddingTop: SPACING.md },
  title: { flex: 1 },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingTop: SPACING.sm },
}));
