import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTranslate } from '../../i18n';
import { browserPage } from '../../platform/browser-page';
import { useKeyboardHeight } from '../../platform/keyboard';
import { IconButton } from '../basics/buttons';
import { Row } from '../basics/stack';
import { Text } from '../basics/text';
import { ToastHost } from '../feedback/toast-host';
import { TransitionView, useReducedMotion } from '../motion/transition-view';
import { useDelayedVisibility } from '../motion/use-delayed-visibility';
import { useBottomInset } from '../screens/use-bottom-inset';
import { defineStyles, useHasCenteredDialogs, useScaledWidth } from '../theme/theme';
import { DURATIONS_MS, MAX_HEADER_FONT_SCALE, RADII, SPACING } from '../theme/tokens';
import { StackedModal } from './stacked-modal';
import { useHistoryListener } from './use-history-listener';

const MAX_SHEET_WIDTH = 440;
/** The modules in `ui/keyboard` read `data-sheet` in a browser. */
const SHEET_ATTRIBUTES = { dataSet: { sheet: true } };

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

/** `isOpen` is false at the start of the entry transition and during the exit transition. */
function SheetModal({ isVisible, isOpen, title, onClose, children }: SheetProps & { isOpen: boolean }): ReactNode {
  const t = useCommonTranslate();
  const styles = useStyles();
  // Captured while rendering, because an `autoFocus` field takes the focus before `Modal` records the opener.
  const [restoreFocus] = useState(() => browserPage?.captureFocus());
  useEffect(() => restoreFocus, [restoreFocus]);
  useHistoryListener(onClose);

  const durationMs = isVisible ? DURATIONS_MS.sheetIn : DURATIONS_MS.sheetOut;
  const frameStyle = [
    styles.frame,
    useHasCenteredDialogs() && styles.centeredFrame,
    { paddingBottom: useKeyboardHeight() },
  ];
  const bounds = {
    maxWidth: useScaledWidth(MAX_SHEET_WIDTH),
    marginTop: useSafeAreaInsets().top + SPACING.xxxl,
    marginBottom: useBottomInset() + SPACING.sm,
  };
  const closedStyle = [styles.transparent, !useReducedMotion() && styles.lowered];
  return (
    <StackedModal aria-label={title} onRequestClose={onClose}>
      <View style={frameStyle} onAccessibilityEscape={onClose}>
        <TransitionView durationMs={durationMs} style={[styles.scrim, !isOpen && styles.transparent]}>
          <View style={styles.dismissArea} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        </TransitionView>
        <TransitionView
          {...SHEET_ATTRIBUTES}
          durationMs={durationMs}
          style={[styles.sheet, bounds, !isOpen && closedStyle]}
        >
          <Row gap="sm" style={styles.header}>
            <Text
              variant="cardTitle"
              headingLevel={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </TransitionView>
        {isVisible && <ToastHost />}
      </View>
    </StackedModal>
  );
}

/** A bottom sheet on a phone and a centered dialog in a wider window. */
export function Sheet(props: SheetProps): ReactNode {
  const wasVisible = useDelayedVisibility(props.isVisible, DURATIONS_MS.sheetOut);
  return (props.isVisible || wasVisible) && <SheetModal {...props} isOpen={props.isVisible && wasVisible} />;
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
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.surfaceSelected,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  lowered: { transform: [{ translateY: 48 }] },
  header: { paddingLeft: SPACING.xl, paddingRight: SPACING.sm, paddingTop: SPACING.md },
  title: { flex: 1 },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingTop: SPACING.sm },
}));
