import { isAllowedLink, parseLinkAddress } from '@libreta/domain';
import { createDocument, getHTMLFromFragment, type Editor } from '@tiptap/core';
import { TaskItem, TaskList } from '@tiptap/extension-list';
import { Placeholder } from '@tiptap/extensions';
import { EditorState, TextSelection } from '@tiptap/pm/state';
import { EditorContent, useEditor, useEditorState, type UseEditorOptions } from '@tiptap/react';
import StarterKit from '@tiptap/starter-kit';
import { clsx } from 'clsx';
import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useFontScale } from '../../../ui/theme/font-scale';
import { useColors, useIsWideLayout } from '../../../ui/theme/theme';
import { SPACING } from '../../../ui/theme/tokens';
import { convertPastedHtml } from './convert-pasted-html';
import { createEditorCss } from './editor-css';
import { preserveSpaces } from './preserve-spaces';
import type { RichTextEditorProps } from './rich-text-editor.types';
import { createEditorHandle, readFormatState } from './tiptap-commands';

const CONTAINER_CSS = `
  .note-body { flex: 1 1 0; min-height: 0; overflow-y: auto; }
  .note-body > .ProseMirror { min-height: 100%; }
  .note-body-wide { scrollbar-gutter: stable; scrollbar-width: thin; }
`;

function createEditorOptions({
  label,
  placeholder,
  getHtml,
  onChange,
  onLinkShortcut,
  onEscape,
}: Omit<RichTextEditorProps, 'ref'>) {
  return {
    content: preserveSpaces(getHtml()),
    extensions: [
      StarterKit.configure({
        code: false,
        codeBlock: false,
        horizontalRule: false,
        trailingNode: false,
        link: {
          openOnClick: false,
          markdownLinks: true,
          defaultProtocol: 'https',
          // Autolinking passes the typed text, which may have no scheme yet.
          isAllowedUri: (address) => isAllowedLink(address) || parseLinkAddress(address) !== null,
        },
      }),
      TaskList,
      TaskItem.configure({ nested: true, a11y: { checkboxLabel: (node) => node.firstChild?.textContent || label } }),
      Placeholder.configure({ placeholder }),
    ],
    editorProps: {
      attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label },
      scrollMargin: SPACING.xxl,
      transformPastedHTML: convertPastedHtml,
      handleKeyDown(_view, event) {
        if (event.key === 'Escape') onEscape();
        const isLinkShortcut = event.key === 'k' && (event.ctrlKey || event.metaKey);
        if (!isLinkShortcut) return false;
        event.stopPropagation();
        onLinkShortcut();
        return true;
      },
      handleClick(_view, _position, event) {
        const href = (event.target as Element).closest('a')?.getAttribute('href') ?? '';
        if (!(event.ctrlKey || event.metaKey) || !isAllowedLink(href)) return false;
        window.open(href, '_blank', 'noopener,noreferrer');
        return true;
      },
    },
    onUpdate({ editor }) {
      const { doc, schema } = editor.state;
      onChange(() => getHTMLFromFragment(doc.content, schema));
    },
  } satisfies UseEditorOptions;
}

/** A new state emits no update and has an empty history, so Undo cannot bring the replaced text back. */
function replaceDocument(editor: Editor, html: string): void {
  const doc = createDocument(preserveSpaces(html), editor.schema);
  const selection = TextSelection.near(doc.resolve(Math.min(editor.state.selection.from, doc.content.size)));
  editor.view.updateState(EditorState.create({ doc, selection, plugins: editor.state.plugins }));
  // The empty transaction refreshes the format state.
  editor.view.dispatch(editor.state.tr);
}

export function RichTextEditor({ ref, ...props }: RichTextEditorProps): ReactNode {
  const { getHtml, revision, onFormatStateChange } = props;
  const [options] = useState(() => createEditorOptions(props));
  const editor = useEditor(options);
  useImperativeHandle(ref, () => createEditorHandle(editor), [editor]);

  const formatState = useEditorState({ editor, selector: (snapshot) => readFormatState(snapshot.editor) });
  useEffect(() => onFormatStateChange(formatState), [onFormatStateChange, formatState]);

  const shownRevisionRef = useRef(revision);
  useLayoutEffect(() => {
    if (shownRevisionRef.current !== revision) replaceDocument(editor, getHtml());
    shownRevisionRef.current = revision;
  }, [editor, getHtml, revision]);

  return (
    <>
      <style>{CONTAINER_CSS + createEditorCss(useColors(), useFontScale())}</style>
      <EditorContent editor={editor} className={clsx('note-body', useIsWideLayout() && 'note-body-wide')} />
    </>
  );
}
