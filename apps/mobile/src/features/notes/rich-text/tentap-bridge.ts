import type { BridgeState, EditorBridge } from '@10play/tentap-editor';
import type { EditorCommand, FormatState, RichTextEditorHandle } from './rich-text-editor.types';

/** The bridges of TenTap's start kit that make up the schema of a note. `doc` is its core bridge. */
export const BRIDGE_NAMES = [
  'doc',
  'hardBreak',
  'bold',
  'italic',
  'underline',
  'strike',
  'link',
  'heading',
  'blockquote',
  'bulletList',
  'orderedList',
  'listItem',
  'taskList',
  'undoRedo',
];

const COMMANDS: Record<EditorCommand, (editor: EditorBridge) => void> = {
  bold: (editor) => editor.toggleBold(),
  italic: (editor) => editor.toggleItalic(),
  underline: (editor) => editor.toggleUnderline(),
  strike: (editor) => editor.toggleStrike(),
  heading1: (editor) => editor.toggleHeading(1),
  heading2: (editor) => editor.toggleHeading(2),
  bulletList: (editor) => editor.toggleBulletList(),
  orderedList: (editor) => editor.toggleOrderedList(),
  taskList: (editor) => editor.toggleTaskList(),
  blockquote: (editor) => editor.toggleBlockquote(),
  undo: (editor) => editor.undo(),
  redo: (editor) => editor.redo(),
};

export function toFormatState(state: BridgeState): FormatState {
  return {
    activeFormats: {
      bold: state.isBoldActive,
      italic: state.isItalicActive,
      underline: state.isUnderlineActive,
      strike: state.isStrikeActive,
      heading1: state.headingLevel === 1,
      heading2: state.headingLevel === 2,
      bulletList: state.isBulletListActive,
      orderedList: state.isOrderedListActive,
      taskList: state.isTaskListActive,
      blockquote: state.isBlockquoteActive,
    },
    linkHref: state.activeLink ?? null,
    canLink: state.canSetLink || state.isLinkActive,
    canUndo: state.canUndo,
    canRedo: state.canRedo,
  };
}

export function createEditorHandle(editor: EditorBridge): RichTextEditorHandle {
  return {
    runCommand: (command) => COMMANDS[command](editor),
    // TenTap removes a link for an empty string and ignores null.
    setLink: (href) => editor.setLink(href ?? ''),
    focus: () => editor.focus(null),
    blur: () => editor.blur(),
  };
}
