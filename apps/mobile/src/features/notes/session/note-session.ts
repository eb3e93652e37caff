import { hasSameText, normalizeEditorHtml, type NoteText } from '@libreta/domain';
import { Mutex } from 'async-mutex';
import { createLocalChannel } from '../../../platform/local-channel';
import type { RecordWriter } from '../../../sync';
import { loadNote, saveNoteEdit, type EditorBase, type NoteEdit, type NoteProperties } from './note-edits';

type RunTransaction = <Result>(work: (writer: RecordWriter) => Promise<Result>) => Promise<Result>;

export interface NoteSessionState {
  status: 'loading' | 'missing' | 'ready';
  saveStatus: 'unedited' | 'saving' | 'saved';
  /** Why the last load or save failed. */
  error: unknown;
  isOversized: boolean;
  title: string;
  properties: NoteProperties;
  conflictOfNoteId: string | null;
  /** Increases when the body is replaced by a stored one, which the editor must then show. */
  bodyRevision: number;
}

/** Holds the text of one open note between its editor and SQLite. It has no timers; `startAutosave` drives it. */
export class NoteSession {
  private readonly mutex = new Mutex();
  private readonly stateChannel = createLocalChannel<void>();
  private readonly editChannel = createLocalChannel<void>();
  private state: NoteSessionState;
  private base: EditorBase = { baseUpdatedAt: null, baseText: null };
  private body: string | (() => string) = '';
  private unconfirmedText: NoteText | undefined;
  private editCount = 0;
  private savedEditCount = 0;

  constructor(
    private readonly runTransaction: RunTransaction,
    readonly noteId: string,
    { isNew, properties }: { isNew: boolean; properties: NoteProperties },
  ) {
    this.state = {
      status: isNew ? 'ready' : 'loading',
      saveStatus: 'unedited',
      error: null,
      isOversized: false,
      title: '',
      properties,
      conflictOfNoteId: null,
      bodyRevision: 0,
    };
  }

  readonly getState = (): NoteSessionState => this.state;
  readonly subscribeToState = this.stateChannel.subscribe;
  readonly subscribeToEdits = this.editChannel.subscribe;

  readonly getBodyHtml = (): string => {
    if (typeof this.body === 'function') this.body = normalizeEditorHtml(this.body());
    return this.body;
  };

  readonly changeTitle = (title: string): void => this.recordEdit({ title });

  /** `serializeBody` is called once per save, so that a keystroke does not serialize the whole document. */
  readonly changeBody = (serializeBody: () => string): void => {
    this.body = serializeBody;
    this.recordEdit({});
  };

  getUnsavedEdit(): NoteEdit | null {
    if (!this.hasUnsavedEdit()) return null;
    const { title, properties } = this.state;
    const text = { title, bodyHtml: this.getBodyHtml() };
    return { ...this.base, id: this.noteId, text, unconfirmedText: this.unconfirmedText, properties };
  }

  /** Commits what was typed before this call. A failure is reported in the state and keeps the text unsaved. */
  saveText(): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      const { editCount } = this;
      const edit = this.getUnsavedEdit();
      if (!edit) return true;
      this.unconfirmedText = edit.text;
      try {
        const { isOversized, ...base } = await this.runTransaction((writer) => saveNoteEdit(writer, edit));
        this.base = base;
        this.savedEditCount = editCount;
        this.unconfirmedText = undefined;
        const settledStatus = base.baseText ? 'saved' : 'unedited';
        this.setState({ error: null, isOversized, saveStatus: this.hasUnsavedEdit() ? 'saving' : settledStatus });
        return true;
      } catch (error) {
        this.setState({ error });
        return false;
      }
    });
  }

  /** Reads the stored note. Its text replaces the editor's only when the editor has nothing unsaved. */
  reloadNote(): Promise<void> {
    return this.mutex.runExclusive(() => this.applyStoredNote().catch((error: unknown) => this.setState({ error })));
  }

  /** A note that is not stored yet keeps `changedProperties` for its first save. */
  async changeProperties(changedProperties: Partial<NoteProperties>): Promise<void> {
    await this.saveText();
    await this.mutex.runExclusive(async () => {
      if (this.base.baseText) {
        await this.runTransaction((writer) => writer.updateRecord('notes', this.noteId, changedProperties));
      }
      this.setState({ properties: { ...this.state.properties, ...changedProperties } });
    });
  }

  private async applyStoredNote(): Promise<void> {
    const loadedNote = await this.runTransaction((writer) => loadNote(writer, this.noteId));
    if (this.hasUnsavedEdit()) return;
    if (!loadedNote) {
      if (this.state.status === 'loading' || this.base.baseText) this.setState({ status: 'missing', error: null });
      return;
    }
    const { note, text, baseUpdatedAt, baseText, isOversized } = loadedNote;
    const { folderId, color, pinned, conflictOfNoteId } = note;
    const editorText = { title: this.state.title, bodyHtml: this.getBodyHtml() };
    this.base = { baseUpdatedAt, baseText };
    this.body = text.bodyHtml;
    this.setState({
      status: 'ready',
      saveStatus: hasSameText(text, editorText) ? this.state.saveStatus : 'unedited',
      error: null,
      isOversized,
      title: text.title,
      properties: { folderId, color, pinned },
      conflictOfNoteId,
      bodyRevision: this.state.bodyRevision + (text.bodyHtml === editorText.bodyHtml ? 0 : 1),
    });
  }

  private hasUnsavedEdit(): boolean {
    return this.editCount > this.savedEditCount;
  }

  private recordEdit(changedFields: Partial<NoteSessionState>): void {
    this.editCount++;
    this.setState({ ...changedFields, saveStatus: 'saving' });
    this.editChannel.publish();
  }

  private setState(changedFields: Partial<NoteSessionState>): void {
    const entries = Object.entries(changedFields) as [keyof NoteSessionState, unknown][];
    if (entries.every(([field, value]) => this.state[field] === value)) return;
    this.state = { ...this.state, ...changedFields };
    this.stateChannel.publish();
  }
}
