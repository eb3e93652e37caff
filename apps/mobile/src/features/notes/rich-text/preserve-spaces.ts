/** ProseMirror collapses consecutive and trailing spaces of loaded `html`, except under this style. */
export function preserveSpaces(html: string): string {
  return html && `<div style="white-space: pre-wrap">${html.replaceAll('\n', ' ')}</div>`;
}
