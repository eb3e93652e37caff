const INLINE_TAG = /<\/?(?:strong|b|em|i|u|s|a|span|code)(?:\s[^<>]*)?>/g;
const LINE_END_TAG = /<\/(?:p|h[1-6]|li)>|<br ?\/?>/;
const EXCERPT_LENGTH = 160;
const ENTITIES: Record<string, string> = { '&lt;': '<', '&gt;': '>', '&quot;': '"', '&nbsp;': ' ', '&amp;': '&' };

/** Returns the words of `bodyHtml` on one line. The editors and the sanitizer write no entities but these five. */
export function extractNoteText(bodyHtml: string): string {
  return bodyHtml
    .replace(INLINE_TAG, '')
    .replace(/<[^<>]*>/g, ' ')
    .replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the start of `bodyHtml` for a list row. " · " separates two lines unless punctuation already does. */
export function extractNoteExcerpt(bodyHtml: string): string {
  let excerpt = '';
  for (const lineHtml of bodyHtml.split(LINE_END_TAG)) {
    if (excerpt.length >= 2 * EXCERPT_LENGTH) break;
    const line = extractNoteText(lineHtml);
    if (line && excerpt) excerpt += /[.,;:!?…]$/.test(excerpt) ? ' ' : ' · ';
    excerpt += line;
  }
  // Counted in code points, so that no surrogate pair is cut.
  return [...excerpt.slice(0, 2 * EXCERPT_LENGTH)].slice(0, EXCERPT_LENGTH).join('');
}
