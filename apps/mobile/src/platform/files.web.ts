import { getDocumentAsync } from 'expo-document-picker';
import type { DeleteCachedFiles, PickFile, ShareFile } from './files.types';

/** The browser reads an object URL after the click, and reports no completion. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const shareFile: ShareFile = async ({ name, mimeType, content }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
};

export const pickFile: PickFile = async (extensions) => {
  // In a browser, `type` becomes the `accept` attribute of a file input.
  const asset = (await getDocumentAsync({ type: [...extensions], base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  URL.revokeObjectURL(uri);
  return { name: file.name, byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
};

// A browser reads a picked file in place and keeps no copy of a download.
export const deleteCachedFiles: DeleteCachedFiles = async () => undefined;
