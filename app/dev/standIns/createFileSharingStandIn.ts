import type { ImportServices, SharedFile } from '../../src/services/ImportServices';

export const CACHE_DIRECTORY = '/cache/';

export interface SharedText extends SharedFile {
  fileName: string;
  text: string;
}

/** Keeps written files in `textsByPath`, and passes each shared file to `onShare`. */
export function createFileSharingStandIn(
  textsByPath: Map<string, string>,
  onShare: (file: SharedText) => void,
): Pick<ImportServices, 'writeCacheFile' | 'deleteCacheFiles' | 'shareFile'> {
  return {
    async writeCacheFile(fileName, text) {
      const path = CACHE_DIRECTORY + fileName;
      textsByPath.set(path, text);
      return path;
    },
    async deleteCacheFiles() {
      textsByPath.clear();
    },
    async shareFile(file) {
      const text = textsByPath.get(file.path);
      if (text === undefined) throw new Error(`No file at path ${file.path}`);
      onShare({ ...file, fileName: file.path.slice(CACHE_DIRECTORY.length), text });
    },
  };
}
