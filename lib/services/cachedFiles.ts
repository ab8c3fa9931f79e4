import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies each picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Replaces the previous export. An export cannot be deleted after sharing, because an Android recipient may read it later. */
export function createExportFile(fileName: string): File {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName);
}

export function deleteCachedFiles(): void {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
}
