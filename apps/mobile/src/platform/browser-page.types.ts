/** What only a browser page has. */
export interface BrowserPage {
  getUrl(): URL;
  resetUrl(): void;
  setTitle(title: string): void;
  setAppearance(appearance: { language: string; colorScheme: 'light' | 'dark' }): void;
  /** Makes the browser ask before the tab closes or reloads, until the returned function is called. */
  guardUnload(): () => void;
  /** Returns a function that focuses the element that has the focus now, unless another one has it by then. */
  captureFocus(): () => void;
}
