import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickFile, ShareFile } from './files.types';

export const shareFile: ShareFile = async ({ name, mimeType, content }) => {
  // The receiving app may read the file after `shareAsync` resolves, so only the next call deletes it.
  const outputDirectory = new Directory(Paths.cache, 'shared-files');
  if (outputDirectory.exists) outputDirectory.delete();
  outputDirectory.create();
  const file = new File(outputDirectory, name);
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType });
};

// Document providers disagree on the MIME types of CSV and JSON, so a filter would hide valid files.
export const pickFile: PickFile = async () => {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
};
