import { Dirs, FileSystem } from 'react-native-file-access';

/** The system and the web view keep their own files in the parent directory. */
const EXPORT_DIRECTORY = `${Dirs.CacheDir}/exports`;

/** Creates the export directory if necessary, and returns the path of `fileName` in it. */
export async function prepareCachePath(fileName: string): Promise<string> {
  // On Android, mkdir rejects when the directory exists.
  if (!(await FileSystem.exists(EXPORT_DIRECTORY))) await FileSystem.mkdir(EXPORT_DIRECTORY);
  return `${EXPORT_DIRECTORY}/${fileName}`;
}

export async function writeDeviceCacheFile(fileName: string, text: string): Promise<string> {
  const path = await prepareCachePath(fileName);
  await FileSystem.writeFile(path, text);
  return path;
}

export async function deleteDeviceCacheFiles(): Promise<void> {
  if (await FileSystem.exists(EXPORT_DIRECTORY)) await FileSystem.unlink(EXPORT_DIRECTORY);
}
