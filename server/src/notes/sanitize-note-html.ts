import { CodedError, countUtf8Bytes, isAllowedLink, LINK_ATTRIBUTES, MAX_NOTE_BYTES } from '@libreta/domain';
import sanitizeHtml, { type IOptions, type Tag } from 'sanitize-html';

/** The parser's time is quadratic in the depth. A nested checklist takes three elements per level. */
const MAX_ELEMENT_DEPTH = 200;

const EDITOR_SCHEMA: IOptions = {
  allowedTags: 'p br h1 h2 h3 h4 h5 h6 blockquote ul ol li label input span div strong em u s a'.split(' '),
  allowedAttributes: {
    a: ['target', 'rel', 'href'],
    ol: ['start', 'type'],
    ul: ['data-type'],
    li: ['data-type', 'data-checked'],
    input: ['type', 'checked'],
  },
  allowedSchemes: ['http', 'https', 'mailto'],
  transformTags: {
    b: 'strong',
    i: 'em',
    del: 's',
    strike: 's',
    a: (tagName, { href = '' }): Tag =>
      isAllowedLink(href) ? { tagName, attribs: { ...LINK_ATTRIBUTES, href } } : { tagName: 'span', attribs: {} },
    input: (tagName, attributes) => ({
      tagName,
      attribs: { type: 'checkbox', ...('checked' in attributes && { checked: 'checked' }) },
    }),
  },
};

/**
 * Limits `bodyHtml` to the editors' elements and serializes it as a browser does, so that an editor's output is
 * returned unchanged. Throws a `CodedError` when the result is past a limit.
 */
export function sanitizeNoteHtml(bodyHtml: string): string {
  let depth = 0;
  const sanitizedHtml = sanitizeHtml(bodyHtml, {
    ...EDITOR_SCHEMA,
    onOpenTag() {
      if (++depth <= MAX_ELEMENT_DEPTH) return;
      throw new CodedError('note_too_deep', `bodyHtml nests more than ${MAX_ELEMENT_DEPTH} elements`);
    },
    onCloseTag: () => void depth--,
  })
    // `>` is escaped in text and attribute values, so this matches only the end of a void element.
    .replaceAll(' />', '>')
    .replaceAll('\u00a0', '&nbsp;');
  if (countUtf8Bytes(sanitizedHtml) > MAX_NOTE_BYTES) {
    throw new CodedError('note_too_large', `bodyHtml exceeds ${MAX_NOTE_BYTES} bytes after escaping`);
  }
  return sanitizedHtml;
}
