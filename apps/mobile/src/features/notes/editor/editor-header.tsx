import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTranslate } from '../../../i18n';
import { browserPage } from '../../../platform/browser-page';
import { IconButton, MAX_HEADER_FONT_SCALE, MIN_TARGET_SIZE, Row, SPACING, Text, useIsWideLayout } from '../../../ui';
import { useNoteFolder } from '../queries';
import { useTranslate } from '../translations';

/** Fits the longest save status, so that the folder's name stays still while it changes. */
const SIDE_WIDTH = 132;

interface EditorHeaderProps {
  folderId: string | null;
  statusText: string;
  /** Read on mounting. A new note's title takes the focus instead of the header. */
  isNew: boolean;
  onOpenOptions?: () => void;
  onClose: () => void;
}

export function EditorHeader({ folderId, statusText, isNew, onOpenOptions, onClose }: EditorHeaderProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const isWide = useIsWideLayout();
  const paddingTop = useSafeAreaInsets().top + (isWide ? SPACING.lg : SPACING.xs);
  // Beside the list, Tab would otherwise pass every later row before it reached the note.
  const headerRef = useRef<View>(null);
  const [takesFocus] = useState(isWide && !isNew && browserPage !== null);
  useEffect(() => {
    if (takesFocus) headerRef.current?.focus();
  }, [takesFocus]);

  return (
    <View ref={headerRef} tabIndex={-1} style={{ paddingTop, outlineWidth: 0 }}>
      <Row style={styles.header}>
        <Row style={styles.side}>
          <IconButton
            icon={isWide ? 'close' : 'chevron-back'}
            label={isWide ? t('closeNote') : tCommon('back')}
            onPress={onClose}
          />
        </Row>
        <Text
          variant="heading"
          headingLevel={isWide ? 2 : 1}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.folderName}
        >
          {useNoteFolder(folderId)?.name ?? t('note')}
        </Text>
        <Row style={[styles.side, styles.actions]}>
          <Text testID="save-status" variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.1}>
            {statusText}
          </Text>
          {onOpenOptions && <IconButton icon="ellipsis-horizontal" label={t('noteOptions')} onPress={onOpenOptions} />}
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: SPACING.sm },
  side: { flexBasis: SIDE_WIDTH, flexGrow: 1, flexShrink: 1_000, minWidth: MIN_TARGET_SIZE },
  actions: { minWidth: SIDE_WIDTH, justifyContent: 'flex-end' },
  folderName: { flexShrink: 1 },
});
