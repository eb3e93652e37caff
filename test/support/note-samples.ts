const LINK_ATTRIBUTES = 'target="_blank" rel="noopener noreferrer nofollow"';

export function buildLinkHtml(href, text) {
  return `<a ${LINK_ATTRIBUTES} href="${href}">${text}</a>`;
}

function buildTaskItemHtml(isChecked, contentHtml) {
  const checkbox = `<input type="checkbox"${isChecked ? ' checked="checked"' : ''}>`;
  return `<li data-checked="${isChecked}" data-type="taskItem"><label>${checkbox}<span></span></label><div>${contentHtml}</div></li>`;
}

/** Every format, as both editors write it. */
export const FORMATTED_NOTE_HTML = [
  '<h1>Mendoza</h1><h2>Antes de salir</h2>',
  '<p><strong>bold</strong> <em>italic</em> <u>underline</u> <s>strike</s></p>',
  '<p>&lt;b&gt; &amp; "ñ"  two spaces<br>line</p>',
  '<ul><li><p>yerba</p><ul><li><p>suave</p></li></ul></li></ul>',
  '<ol><li><p>first</p></li></ol>',
  `<ul data-type="taskList">${buildTaskItemHtml(true, '<p>done</p>')}${buildTaskItemHtml(false, '<p>open</p>')}</ul>`,
  '<blockquote><p>quote</p></blockquote>',
  `<p>${buildLinkHtml('https://example.com/?a=1&amp;b=2', 'site')}</p>`,
].join('');

/** Each script sets `window.hasScriptRun`. */
export const UNSAFE_NOTE_HTML = [
  '<p onclick="window.hasScriptRun = true" style="position: fixed">text</p>',
  '<script>window.hasScriptRun = true</script>',
  '<img src="data:," onerror="window.hasScriptRun = true">',
  '<svg onload="window.hasScriptRun = true"></svg>',
  '<p><a href="javascript:window.hasScriptRun = true">link</a></p>',
].join('');
