import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCommonTranslate } from '../../i18n';
import { IconButton } from '../basics/buttons';
import { Column } from '../basics/stack';
import { goBack } from '../screens/go-back';
import { HeaderBar } from '../screens/header-bar';
import { useBottomInset } from '../screens/use-bottom-inset';
import { usePageTitle } from '../screens/use-page-title';
import { defineStyles } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { FormFrame } from './form-frame';

interface ModalScreenProps extends PropsWithChildren {
  title: string;
  /** Follows the content, and stays in view above the keyboard when the content scrolls. */
  footer?: ReactNode;
}

/** The frame of every route under `app/(forms)`. */
export function ModalScreen({ title, footer, children }: ModalScreenProps): ReactNode {
  const t = useCommonTranslate();
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.lg;
  const heightsRef = useRef({ viewport: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);
  const recordHeight = (part: 'viewport' | 'content', height: number): void => {
    heightsRef.current[part] = Math.round(height);
    setIsOverflowing(heightsRef.current.content > heightsRef.current.viewport);
  };
  usePageTitle(title);

  return (
    <FormFrame title={title} onClose={goBack}>
      <HeaderBar title={title} leading={<IconButton icon="close" label={t('close')} onPress={goBack} />} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => recordHeight('viewport', nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => recordHeight('content', height)}
      >
        {children}
      </ScrollView>
      <Column
        gap="sm"
        style={[styles.footer, isOverflowing && Boolean(footer) && styles.separatedFooter, { paddingBottom }]}
      >
        {footer}
      </Column>
    </FormFrame>
  );
}

const useStyles = defineStyles((colors) => ({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
  footer: {
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: 'transparent',
  },
  separatedFooter: { borderTopColor: colors.border },
}));
