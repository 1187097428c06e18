import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Buffer } from 'buffer';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { PickedFile, SharedFile } from '../services/ImportServices';

export async function pickDeviceFile(): Promise<PickedFile | null> {
  try {
    // Every type is allowed, because Android providers disagree on the MIME types of CSV and JSON.
    const [file] = await pick();
    return {
      name: file.name ?? '',
      // Some Android providers report no size. The parser then applies the limit to the text.
      byteCount: file.size ?? 0,
      readText: () => readPickedFile(file, 'utf8'),
      // iOS does not decode invalid UTF-8 as Android does, so the bytes are decoded here.
      readTextLossy: async () =>
        Buffer.from(await readPickedFile(file, 'base64'), 'base64').toString('utf8'),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export async function shareDeviceFile({ path, mimeType, subject }: SharedFile): Promise<void> {
  const url = `file://${path.split('/').map(encodeURIComponent).join('/')}`;
  await Share.open({ url, type: mimeType, subject, failOnCancel: false });
}

async function readPickedFile(
  { uri, size }: DocumentPickerResponse,
  encoding: 'utf8' | 'base64',
): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android reports the copy of an empty file as an error.
    if (size === 0) return '';
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  try {
    return await FileSystem.readFile(copy.localUri, encoding);
  } finally {
    await FileSystem.unlink(copy.localUri);
  }
}
