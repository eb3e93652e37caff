import { CodedError, MAX_IMPORT_BYTES } from '@libreta/domain';
import { DecodeUTF8, unzipSync } from 'fflate';
import { Parser } from 'saxen';

const MAX_XML_BYTES = 8 * MAX_IMPORT_BYTES;
const CHUNK_BYTES = 64 * 1024;

/** The parser keeps every open element, and copies an incomplete tag or text again with each chunk. */
const MAX_DEPTH = 100;
const MAX_TOKEN_BYTES = 4 * 1024 * 1024;

/** Names have no namespace prefix. */
interface XmlVisitor {
  onOpen?: (name: string, attributes: Record<string, string>, parentName: string | undefined) => void;
  /** `text` is the character data directly before the end tag. */
  onClose?: (name: string, text: string, parentName: string | undefined) => void;
}

/** Visits the XML part at `path`. It returns false when the archive has no such part. */
export type VisitPart = (path: string, visitor: XmlVisitor) => boolean;

/** `xmlns:r` keeps its prefix, so that it does not replace the attribute `r`. */
function removePrefix(name: string): string {
  const index = name.indexOf(':');
  return index < 0 || name.startsWith('xmlns:') ? name : name.slice(index + 1);
}

/** saxen truncates a character reference to 16 bits, and openpyxl writes an emoji as one reference. */
function decodeSupplementaryCharacters(text: string): string {
  if (!text.includes('&#')) return text;
  return text.replace(/&#(\d+|x[\da-f]+);/gi, (reference, digits: string) => {
    const codePoint = Number(`0${digits}`);
    return codePoint > 0xffff ? String.fromCodePoint(codePoint) : reference;
  });
}

function visitXml(bytes: Uint8Array, { onOpen, onClose }: XmlVisitor): void {
  const openNames: string[] = [];
  let [text, offset, lastTagOffset] = ['', 0, 0];
  const parser = new Parser()
    .on('openTag', (qualifiedName, getAttributes, decodeEntities) => {
      const attributes = getAttributes();
      for (const key in attributes) {
        attributes[removePrefix(key)] = decodeEntities(decodeSupplementaryCharacters(attributes[key] ?? ''));
      }
      const name = removePrefix(qualifiedName);
      onOpen?.(name, attributes, openNames.at(-1));
      if (openNames.push(name) > MAX_DEPTH) throw new RangeError(`The element depth exceeds ${MAX_DEPTH}`);
      text = '';
      lastTagOffset = offset;
    })
    .on('text', (value, decodeEntities) => (text += decodeEntities(decodeSupplementaryCharacters(value))))
    .on('cdata', (value) => (text += value))
    .on('closeTag', () => {
      const name = openNames.pop() ?? '';
      onClose?.(name, text, openNames.at(-1));
      text = '';
    });
  const decoder = new DecodeUTF8((xml) => parser.write(xml));
  for (; offset < bytes.length; offset += CHUNK_BYTES) {
    if (offset - lastTagOffset > MAX_TOKEN_BYTES) throw new RangeError(`No tag follows offset=${lastTagOffset}`);
    decoder.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
  }
  parser.end();
}

/** Holds one inflated part at a time, and never its whole text. A part past the size limit is not inflated. */
export function openArchive(bytes: Uint8Array): VisitPart {
  let byteCount = 0;
  return (path, visitor) => {
    const entries = unzipSync(bytes, {
      filter({ name, size, originalSize }) {
        if (name.toLowerCase() !== path.toLowerCase()) return false;
        byteCount += Math.max(size, originalSize);
        if (byteCount <= MAX_XML_BYTES) return true;
        throw new CodedError('file_too_large', `The archive expands past ${MAX_XML_BYTES} bytes`);
      },
    });
    const [entry] = Object.values(entries);
    if (entry) visitXml(entry, visitor);
    return entry !== undefined;
  };
}
