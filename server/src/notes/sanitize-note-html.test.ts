import { expect, it } from 'vitest';
import { buildLinkHtml, FORMATTED_NOTE_HTML, UNSAFE_NOTE_HTML } from '../../../test/support/note-samples';
import { sanitizeNoteHtml } from './sanitize-note-html';

it.each([FORMATTED_NOTE_HTML, '', '<p></p>', "<p>a&nbsp;b /&gt; '😀'</p>", '<ol start="3"><li><p>c</p></li></ol>'])(
  'returns the editor output %# unchanged',
  (html) => expect(sanitizeNoteHtml(html)).toBe(html),
);

it('removes scripts, event handlers, styles and foreign elements', () => {
  expect(sanitizeNoteHtml(UNSAFE_NOTE_HTML)).toBe('<p>text</p><p><span>link</span></p>');
  expect(sanitizeNoteHtml('<b>a</b><input type="password" name="b">')).toBe(
    '<strong>a</strong><input type="checkbox">',
  );
});

it.each(['JaVaScRiPt:a', 'java&#9;script:a', ' javascript:a', 'data:text/html,a', 'tel:1', '//example.com', '/a'])(
  'keeps only the text of a link to %j',
  (href) => expect(sanitizeNoteHtml(`<a href="${href}">a</a>`)).toBe('<span>a</span>'),
);

it('gives every link the editors’ attributes', () => {
  expect(sanitizeNoteHtml('<a href="mailto:a@b.c" rel="opener">a</a>')).toBe(buildLinkHtml('mailto:a@b.c', 'a'));
});
