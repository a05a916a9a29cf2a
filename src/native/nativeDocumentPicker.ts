import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../services/DocumentPicker';
import { nativeFileStorage } from './nativeFileStorage';
import { convertUriToPath } from './paths';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // No type filter: a renamed backup can have any extension.
    const [file] = await pick();
    return file;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickFile(outputPath) {
    const file = await pickDocument();
    if (file === null) {
      return false;
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri: file.uri, fileName: 'picked-document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'success') {
      await nativeFileStorage.movePath(convertUriToPath(copy.localUri), outputPath);
    } else if (file.size === 0) {
      // Android reports the copy of an empty file as an error.
      await nativeFileStorage.writeTextFile(outputPath, '');
    } else {
      throw new Error(`keepLocalCopy returned status "${copy.status}"`);
    }
    return true;
  },
};
