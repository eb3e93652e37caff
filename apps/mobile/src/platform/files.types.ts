interface OutgoingFile {
  /** Includes the extension and no path separator. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** Hands a file to the user: the share sheet on a phone, a download in a browser. */
export type ShareFile = (file: OutgoingFile) => Promise<void>;

/** Opens the system's file picker; resolves to null when the user cancels. `extensions` are written as `.csv`. */
export type PickFile = (extensions: readonly string[]) => Promise<PickedFile | null>;

/** Deletes the copies that sharing and picking leave in the app's cache. */
export type DeleteCachedFiles = () => Promise<void>;
