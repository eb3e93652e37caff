import { router, useFocusEffect } from 'expo-router';
import { createContext, use, useCallback, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTranslate } from '../../i18n';
import { browserPage } from '../../platform/browser-page';
import { IconButton } from '../basics/buttons';
import { Row } from '../basics/stack';
import { Text } from '../basics/text';
import { defineStyles, useIsWideLayout } from '../theme/theme';
import { MIN_TARGET_SIZE, SPACING, TAB_BAR_HEIGHT } from '../theme/tokens';

const DEFAULT_MAX_WIDTH = 760;

const HasTabBarContext = createContext(false);

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function usePageTitle(title: string): void {
  useFocusEffect(useCallback(() => browserPage?.setTitle(`${title} · Libreta`), [title]));
}

/** The padding with which scrolling content clears the screen's edges, the home indicator and the tab bar. */
export function useContentPadding(): ViewStyle {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xxxl + (use(HasTabBarContext) ? TAB_BAR_HEIGHT : 0);
  return useMemo(() => ({ paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm, paddingBottom }), [paddingBottom]);
}

interface HeaderBarProps {
  title: string;
  /** The back or close button. Without one the title is large and at the left. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function HeaderBar({ title, leading, actions }: HeaderBarProps): ReactNode {
  const styles = useStyles();
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <Row style={styles.header}>
      {leading && <Row style={styles.headerSide}>{leading}</Row>}
      <Text
        variant={leading ? 'heading' : 'largeTitle'}
        headingLevel={1}
        numberOfLines={2}
        style={leading ? styles.centeredTitle : styles.largeTitle}
      >
        {title}
      </Text>
      <Row style={[styles.headerSide, styles.headerActions, { minWidth: Math.max(actionsWidth, MIN_TARGET_SIZE) }]}>
        <Row onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}>{actions}</Row>
      </Row>
    </Row>
  );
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
  usePageTitle(title);

  return (
    <HasTabBarContext value={level === 'tab' && !isWide}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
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
      </KeyboardAvoidingView>
    </HasTabBarContext>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  scrollingContent: { gap: SPACING.lg },
  fixedContent: { flex: 1 },
  header: { minHeight: 56, paddingHorizontal: SPACING.sm },
  // The sides get equal widths, which centers the title, until a long title reduces each to its minimum.
  headerSide: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TARGET_SIZE },
  headerActions: { justifyContent: 'flex-end' },
  centeredTitle: { flexShrink: 1, textAlign: 'center' },
  largeTitle: { flexShrink: 1, paddingLeft: SPACING.md },
}));
