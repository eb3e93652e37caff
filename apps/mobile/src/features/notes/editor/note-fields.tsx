import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, type View } from 'react-native';
import { Column, QueryView, SPACING } from '../../../ui';
import type { FormatState, RichTextEditorHandle } from '../rich-text/rich-text-editor.types';
import { useEditorModule } from '../rich-text/use-editor-module';
import type { NoteSession, NoteSessionState } from '../session/note-session';
import { useTranslate } from '../translations';
import { FormatToolbar } from './format-toolbar';
import { LinkSheet } from './link-sheet';
import { TitleInput } from './title-input';

interface NoteFieldsProps {
  session: NoteSession;
  state: NoteSessionState;
  isNew: boolean;
}

/** The title, the body and the toolbar of a loaded note. */
export function NoteFields({ session, state, isNew }: NoteFieldsProps): ReactNode {
  const t = useTranslate();
  const editorModule = useEditorModule();
  const editorRef = useRef<RichTextEditorHandle>(null);
  const [formatState, setFormatState] = useState<FormatState | null>(null);
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const openLinkSheet = useCallback(() => setIsLinkSheetOpen(true), []);
  const toolbarRef = useRef<View>(null);
  const focusToolbar = useCallback(() => toolbarRef.current?.focus(), []);
  const hideKeyboard = (): void => {
    // `Keyboard.dismiss` blurs only the title; the body's focus is inside the WebView.
    Keyboard.dismiss();
    editorRef.current?.blur();
  };

  return (
    <>
      <TitleInput
        autoFocus={isNew}
        value={state.title}
        onChange={session.changeTitle}
        onSubmitEditing={() => editorRef.current?.focus()}
      />
      {editorModule.data ? (
        <>
          <editorModule.data.RichTextEditor
            ref={editorRef}
            label={t('noteBody')}
            placeholder={t('bodyPlaceholder')}
            getHtml={session.getBodyHtml}
            revision={state.bodyRevision}
            onChange={session.changeBody}
            onFormatStateChange={setFormatState}
            onLinkShortcut={openLinkSheet}
            onEscape={focusToolbar}
          />
          <FormatToolbar
            ref={toolbarRef}
            formatState={formatState}
            onPress={(name) => (name === 'link' ? openLinkSheet() : editorRef.current?.runCommand(name))}
            onHideKeyboard={hideKeyboard}
          />
        </>
      ) : (
        <Column style={styles.loadState}>
          <QueryView query={editorModule}>{() => null}</QueryView>
        </Column>
      )}
      {isLinkSheetOpen && (
        <LinkSheet
          href={formatState?.linkHref ?? null}
          onChange={(href) => editorRef.current?.setLink(href)}
          onClose={() => setIsLinkSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ loadState: { paddingHorizontal: SPACING.xl } });
