const INLINE_TAG = /<\/?(?:strong|b|em|i|u|s|a|span|code)(?:\s[^<>]*)?>/g;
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
