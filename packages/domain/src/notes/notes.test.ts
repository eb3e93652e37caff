import { expect, it } from 'vitest';
import { buildLinkHtml, FORMATTED_NOTE_HTML } from '../../../../test/support/note-samples';
import { normalizeEditorHtml, parseLinkAddress } from './note-links';
import { extractNoteExcerpt, extractNoteText } from './note-text';

it('extracts the words of a body, joined across inline formats and separated across blocks', () => {
  expect(extractNoteText('<p>yer<strong>ba</strong></p><ul><li><p>&lt;b&gt;&nbsp;&amp;lt;</p></li></ul>')).toBe(
    'yerba <b> &lt;',
  );
});

it('separates the lines of an excerpt, and cuts it between code points', () => {
  const bodyHtml = '<p>Comprar:</p><p></p><ul><li><p>Pan</p></li><li><p>Dulce de leche<br>Yerba</p></li></ul>';
  expect(extractNoteExcerpt(bodyHtml)).toBe('Comprar: Pan · Dulce de leche · Yerba');
  expect(extractNoteExcerpt(`<p>a${'🧉'.repeat(500)}</p>`)).toBe(`a${'🧉'.repeat(159)}`);
});

it.each([
  ['https://example.com/a?b=1', 'https://example.com/a?b=1'],
  [' example.com.ar/precios ', 'https://example.com.ar/precios'],
  ['example.com:8080', 'https://example.com:8080'],
  ['ana@example.com', 'mailto:ana@example.com'],
  ['mailto:ana@example.com', 'mailto:ana@example.com'],
  ...['javascript:alert(1)', 'javascript://a.b/%0aalert(1)', 'data:text/html,a.b', 'tel:123', 'ftp://example.com']
    .concat(['//example.com', '/settings', 'two words.com', 'https://', ''])
    .map((address) => [address, null]),
])('parses the link address %j as %j', (address, expectedHref) => {
  expect(parseLinkAddress(address)).toBe(expectedHref);
});

it('normalizes the links and characters that an editor lets through', () => {
  expect(normalizeEditorHtml(FORMATTED_NOTE_HTML)).toBe(FORMATTED_NOTE_HTML);
  expect(
    normalizeEditorHtml('<p>\0<a href="tel:1"><em>a</em></a><a class="x" href="http://a.b" title="c>d">b</a></p>'),
  ).toBe(`<p><em>a</em>${buildLinkHtml('http://a.b', 'b')}</p>`);
});
