import type { PickedFile } from '../../src/services/ImportServices';
import type { SharedText } from './createFileSharingStandIn';

/** The preview's cache directory: the text of each written file, by path. */
export const browserCacheFiles = new Map<string, string>();

export function createPickedFile(name: string, content: Blob): PickedFile {
  const readText = (): Promise<string> => content.text();
  return { name, byteCount: content.size, readText, readTextLossy: readText };
}

export function pickBrowserFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? createPickedFile(file.name, file) : null);
    });
    input.click();
  });
}

export function downloadFile({ fileName, text, mimeType }: SharedText): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
