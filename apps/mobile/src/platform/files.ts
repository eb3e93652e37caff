import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DeleteCachedFiles, PickFile, ShareFile } from './files.types';

const OUTPUT_DIRECTORY_NAME = 'shared-files';
/** Where expo-document-picker copies each picked file. */
const INPUT_DIRECTORY_NAME = 'DocumentPicker';

export const deleteCachedFiles: DeleteCachedFiles = async () => {
  for (const name of [OUTPUT_DIRECTORY_NAME, INPUT_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
};

export const shareFile: ShareFile = async ({ name, mimeType, content }) => {
  // The receiving app may read the file after `shareAsync` resolves, so it stays until the next call or sign-out.
  await deleteCachedFiles();
  const outputDirectory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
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
