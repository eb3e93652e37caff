import type { Ref } from 'react';

type Format =
  | 'bold'
  | 'italic'
  | 'underline'
  | 'strike'
  | 'heading1'
  | 'heading2'
  | 'bulletList'
  | 'orderedList'
  | 'taskList'
  | 'blockquote';

export type EditorCommand = Format | 'undo' | 'redo';

/** Describes the current selection. */
export interface FormatState {
  activeFormats: Partial<Record<Format, boolean>>;
  linkHref: string | null;
  canLink: boolean;
  canUndo: boolean;
  canRedo: boolean;
}

export interface RichTextEditorHandle {
  runCommand(command: EditorCommand): void;
  /** Links the selection to `href`; null removes its link. */
  setLink(href: string | null): void;
  focus(): void;
  blur(): void;
}

export interface RichTextEditorProps {
  ref: Ref<RichTextEditorHandle>;
  label: string;
  placeholder: string;
  /** Returns the current body. It is called on mounting and when `revision` changes. */
  getHtml: () => string;
  revision: number;
  /** Reports a user's edit, never a load. `serializeHtml` stays valid after the editor unmounts. */
  onChange: (serializeHtml: () => string) => void;
  onFormatStateChange: (formatState: FormatState) => void;
  onLinkShortcut: () => void;
  /** Must move the focus out of the body, because inside a list Tab indents instead. */
  onEscape: () => void;
}
