import type { ChainedCommands, Editor } from '@tiptap/core';
import type { EditorCommand, FormatState, RichTextEditorHandle } from './rich-text-editor.types';

const COMMANDS: Record<EditorCommand, (chain: ChainedCommands) => ChainedCommands> = {
  bold: (chain) => chain.toggleBold(),
  italic: (chain) => chain.toggleItalic(),
  underline: (chain) => chain.toggleUnderline(),
  strike: (chain) => chain.toggleStrike(),
  heading1: (chain) => chain.toggleHeading({ level: 1 }),
  heading2: (chain) => chain.toggleHeading({ level: 2 }),
  bulletList: (chain) => chain.toggleBulletList(),
  orderedList: (chain) => chain.toggleOrderedList(),
  taskList: (chain) => chain.toggleTaskList(),
  blockquote: (chain) => chain.toggleBlockquote(),
  undo: (chain) => chain.undo(),
  redo: (chain) => chain.redo(),
};

/** The formats that are named after their mark or node. */
const SCHEMA_FORMATS = ['bold', 'italic', 'underline', 'strike', 'bulletList', 'orderedList', 'taskList', 'blockquote'];

export function readFormatState(editor: Editor): FormatState {
  return {
    activeFormats: {
      ...Object.fromEntries(SCHEMA_FORMATS.map((format) => [format, editor.isActive(format)])),
      heading1: editor.isActive('heading', { level: 1 }),
      heading2: editor.isActive('heading', { level: 2 }),
    },
    linkHref: (editor.getAttributes('link').href as string | undefined) ?? null,
    canLink: true,
    canUndo: editor.can().undo(),
    canRedo: editor.can().redo(),
  };
}

export function createEditorHandle(editor: Editor): RichTextEditorHandle {
  return {
    runCommand: (command) => void COMMANDS[command](editor.chain().focus()).run(),
    // The `focus` command waits for the next frame, and keys pressed until then would go elsewhere.
    focus: () => editor.view.focus(),
    blur: () => editor.view.dom.blur(),
    setLink(href) {
      const hasTarget = !editor.state.selection.empty || editor.isActive('link');
      const chain = editor.chain().focus().extendMarkRange('link');
      if (href === null) chain.unsetLink();
      else if (hasTarget) chain.setLink({ href });
      else {
        const text = href.replace(/^mailto:/i, '');
        chain.insertContent({ type: 'text', text, marks: [{ type: 'link', attrs: { href } }] });
      }
      chain.run();
    },
  };
}
