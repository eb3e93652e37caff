import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, View, type TextStyle } from 'react-native';
import { useKeyboardHeight } from '../../../platform/keyboard';
import {
  defineStyles,
  Icon,
  IconButton,
  MIN_TARGET_SIZE,
  RADII,
  reserveToastClearance,
  Row,
  SPACING,
  Text,
  Touchable,
  useBottomInset,
  useIsWideLayout,
  type IconName,
} from '../../../ui';
import type { EditorCommand, FormatState } from '../rich-text/rich-text-editor.types';
import { useTranslate } from '../translations';

type ToolName = EditorCommand | 'link';
type ToolFlags = Partial<Record<ToolName, boolean>>;

const TOOLS: { name: ToolName; icon?: IconName; glyph?: string; glyphStyle?: TextStyle }[] = [
  { name: 'bold', glyph: 'B' },
  { name: 'italic', glyph: 'I', glyphStyle: { transform: [{ rotate: '14deg' }] } },
  { name: 'heading1', glyph: 'H1' },
  { name: 'heading2', glyph: 'H2' },
  { name: 'bulletList', icon: 'list-outline' },
  { name: 'orderedList', glyph: '1.' },
  { name: 'taskList', icon: 'checkbox-outline' },
  { name: 'link', icon: 'link-outline' },
  { name: 'underline', glyph: 'U', glyphStyle: { textDecorationLine: 'underline' } },
  { name: 'strike', glyph: 'S', glyphStyle: { textDecorationLine: 'line-through' } },
  { name: 'blockquote', glyph: '“ ”' },
  { name: 'undo', icon: 'arrow-undo-outline' },
  { name: 'redo', icon: 'arrow-redo-outline' },
];

/** A browser would move the focus to the pressed button, which closes a phone's keyboard. */
const FOCUS_RETAINING_PROPS = Platform.select({ web: { onMouseDown: (event: Event) => event.preventDefault() } });
const ACTIVE_ATTRIBUTE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

interface FormatToolbarProps {
  ref: Ref<View>;
  /** Null until the editor reports its first selection. */
  formatState: FormatState | null;
  onPress: (name: ToolName) => void;
  onHideKeyboard: () => void;
}

/** Returns the width at which the last visible button is cut in half, which shows that the row scrolls. */
function computeButtonWidth(scrollerWidth: number): number {
  const rowWidth = scrollerWidth - SPACING.xs;
  const visibleCount = Math.floor(rowWidth / MIN_TARGET_SIZE - 0.5) + 0.5;
  return visibleCount > 0 && visibleCount < TOOLS.length ? rowWidth / visibleCount : MIN_TARGET_SIZE;
}

export function FormatToolbar({ ref, formatState, onPress, onHideKeyboard }: FormatToolbarProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const marginBottom = useBottomInset() + SPACING.md;
  const [height, setHeight] = useState(0);
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? reserveToastClearance(marginBottom + height) : undefined),
    [isFocused, marginBottom, height],
  );
  // An iPhone's keyboard has no key that closes it, and TenTap removes the WebView's own button.
  const hasHideButton = useKeyboardHeight() > 0 && Platform.OS === 'ios';
  const [scrollerWidth, setScrollerWidth] = useState(0);
  const minWidth = isWide ? MIN_TARGET_SIZE : computeButtonWidth(scrollerWidth);
  const activeTools: ToolFlags = { ...formatState?.activeFormats, link: Boolean(formatState?.linkHref) };
  const disabledTools: ToolFlags = {
    link: !formatState?.canLink,
    undo: !formatState?.canUndo,
    redo: !formatState?.canRedo,
  };

  const buttons = TOOLS.map(({ name, icon, glyph, glyphStyle }) => {
    const color = activeTools[name] ? 'background' : 'textPrimary';
    return (
      <Touchable
        key={name}
        aria-label={t(name)}
        {...{ [ACTIVE_ATTRIBUTE]: activeTools[name] }}
        disabled={disabledTools[name]}
        style={[styles.button, { minWidth }, activeTools[name] && styles.activeButton]}
        onPress={() => onPress(name)}
      >
        {icon ? (
          <Icon name={icon} size={22} color={color} />
        ) : (
          <Text aria-hidden variant="heading" color={color} maxFontSizeMultiplier={1.3} style={glyphStyle}>
            {glyph}
          </Text>
        )}
      </Touchable>
    );
  });

  return (
    <View
      ref={ref}
      tabIndex={-1}
      role="toolbar"
      aria-label={t('formatting')}
      {...FOCUS_RETAINING_PROPS}
      style={[styles.bar, { marginBottom }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {isWide ? (
        <Row isFlexible isWrapping style={styles.wrappedButtons}>
          {buttons}
        </Row>
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.scrollingButtons}
          onLayout={({ nativeEvent }) => setScrollerWidth(nativeEvent.layout.width)}
        >
          {buttons}
        </ScrollView>
      )}
      {hasHideButton && (
        <IconButton
          icon="chevron-down"
          label={t('hideKeyboard')}
          containerStyle={styles.hideButton}
          onPress={onHideKeyboard}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    borderRadius: RADII.list,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  wrappedButtons: { justifyContent: 'center', padding: SPACING.xs },
  hideButton: { borderLeftWidth: 1, borderLeftColor: colors.border, borderRadius: 0 },
  scrollingButtons: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xs },
  button: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  activeButton: { backgroundColor: colors.textPrimary },
}));
