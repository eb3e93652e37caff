/** What only a browser page has. */
export interface BrowserPage {
  getUrl(): URL;
  resetUrl(): void;
  reloadPage: () => void;
  setTitle(title: string): void;
  setAppearance(appearance: { language: string; colorScheme: 'light' | 'dark' }): void;
  /** Makes the browser ask before the tab closes or reloads, until the returned function is called. */
  guardUnload(): () => void;
  /**
   * Keeps the page on its current history entry until the returned function is called: while `isEnabled` returns true,
   * Back and Forward are undone before the router sees them, and call `onBlock`.
   */
  guardHistory(isEnabled: () => boolean, onBlock: () => void): () => void;
  /** Returns a function that focuses the element that has the focus now, unless another one has it by then. */
  captureFocus(): () => void;
}
