import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTranslate } from '../../i18n';
import { useKeyboardHeight } from '../../platform/keyboard';
import { IconButton } from '../basics/buttons';
import { useTitleFocus } from '../keyboard/focus';
import { defineStyles, useIsWideLayout } from '../theme/theme';
import { SPACING, TAB_BAR_HEIGHT } from '../theme/tokens';
import { goBack } from './go-back';
import { HeaderBar } from './header-bar';
import { usePageTitle } from './use-page-title';

const DEFAULT_MAX_WIDTH = 760;

const HasTabBarContext = createContext(false);

/** The padding with which scrolling content clears the screen's edges, the home indicator and the tab bar. */
export function useContentPadding(): ViewStyle {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xxxl + (use(HasTabBarContext) ? TAB_BAR_HEIGHT : 0);
  return useMemo(() => ({ paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm, paddingBottom }), [paddingBottom]);
}

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** A `tab` never has a back button; a `section`, which the sidebar lists, has one only on a phone. */
  level?: 'tab' | 'section' | 'detail';
  actions?: ReactNode;
  /** False when the child scrolls by itself, as a `PagedList` does. */
  isScrollable?: boolean;
  /** False when the content draws its own title and handles the top inset. */
  hasHeader?: boolean;
  maxWidth?: number;
}

function ScrollingContent({ maxWidth, children }: PropsWithChildren<{ maxWidth: number }>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.scrollingContent, useContentPadding(), { maxWidth }]}
    >
      {children}
    </ScrollView>
  );
}

export function Screen({
  title,
  level = 'detail',
  actions,
  isScrollable = true,
  hasHeader = true,
  maxWidth = DEFAULT_MAX_WIDTH,
  children,
}: ScreenProps): ReactNode {
  const t = useCommonTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const hasBackButton = level === 'detail' || (level === 'section' && !isWide);
  // In the wide layout the sidebar clears the left inset.
  const padding = {
    paddingLeft: isWide ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: useKeyboardHeight(),
  };
  usePageTitle(title);
  useTitleFocus();

  return (
    <HasTabBarContext value={level === 'tab' && !isWide}>
      <View style={[styles.screen, padding]}>
        {hasHeader && (
          <View style={[styles.column, { maxWidth, paddingTop: insets.top + (isWide ? SPACING.lg : SPACING.xs) }]}>
            <HeaderBar
              title={title}
              actions={actions}
              leading={hasBackButton && <IconButton icon="chevron-back" label={t('back')} onPress={goBack} />}
            />
          </View>
        )}
        {isScrollable ? (
          <ScrollingContent maxWidth={maxWidth}>{children}</ScrollingContent>
        ) : (
          <View style={[styles.column, styles.fixedContent, { maxWidth }]}>{children}</View>
        )}
      </View>
    </HasTabBarContext>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  scrollingContent: { gap: SPACING.lg },
  fixedContent: { flex: 1 },
}));
