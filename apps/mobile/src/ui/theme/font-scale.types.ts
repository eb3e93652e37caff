/** Text follows the system's font scale on a phone, and the default font size in a browser. */
export interface FontScale {
  /** Returns the factor by which text is enlarged, for a layout that has to grow with it. */
  useFontScale: () => number;
  /** Converts a `fontSize` or `lineHeight` in points to a style value that grows by at most `maxScale`. */
  toFontLength: (points: number, maxScale?: number | null) => number;
}
