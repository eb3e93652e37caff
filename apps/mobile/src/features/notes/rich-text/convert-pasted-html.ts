/** Word marks a list item as a paragraph with the style `mso-list: l0 level2 lfo1`. */
function getWordListLevel(element: Element): number {
  return Number(/mso-list:\s*l\d+ level(\d)/.exec(element.getAttribute('style') ?? '')?.[1] ?? 0);
}

function convertWordLists(document: Document): void {
  let openLists: Element[] = [];
  for (const paragraph of document.querySelectorAll('p[style*="mso-list"]')) {
    const level = getWordListLevel(paragraph);
    if (level === 0) continue;
    const marker = paragraph.querySelector('[style*="mso-list"][style*="Ignore"]');
    const tagName = /^\(?\w+[.)]/.test(marker?.textContent.trim() ?? '') ? 'ol' : 'ul';
    marker?.remove();

    openLists = paragraph.previousElementSibling === openLists[0] ? openLists.slice(0, level) : [];
    if (openLists.length === level && openLists.at(-1)?.localName !== tagName) openLists.pop();
    if (openLists.length < level) {
      const list = document.createElement(tagName);
      const parentItem = openLists.at(-1)?.lastElementChild;
      if (parentItem) parentItem.append(list);
      else paragraph.before(list);
      openLists.push(list);
    }
    openLists.at(-1)?.appendChild(document.createElement('li')).append(paragraph);
  }
}

/** The schema has no tables, and would join the text of adjacent cells. */
function convertTableRows(document: Document): void {
  for (const row of document.querySelectorAll('tr')) {
    const line = document.createElement('div');
    for (const cell of [...row.cells]) line.append(...(line.hasChildNodes() ? [' '] : []), ...cell.childNodes);
    row.replaceWith(line);
  }
}

/** The next parse would move a table's lines above its caption, and join a `summary` to the text after it. */
function convertContainers(document: Document): void {
  for (const container of document.querySelectorAll('table, caption, summary')) {
    const block = document.createElement('div');
    block.append(...container.childNodes);
    container.replaceWith(block);
  }
}

/** Rewrites the structures of clipboard `html` that the schema would flatten. The parsed document is inert. */
export function convertPastedHtml(html: string): string {
  const document = new DOMParser().parseFromString(html, 'text/html');
  convertWordLists(document);
  convertTableRows(document);
  convertContainers(document);
  return document.body.innerHTML;
}
