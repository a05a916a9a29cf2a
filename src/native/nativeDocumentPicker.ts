import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker } from '../services/DocumentPicker';
import { nativeFileStorage } from './nativeFileStorage';
import { convertUriToPath } from './paths';

async function pickFileUri(): Promise<string | null> {
  try {
    // No type filter: a renamed backup can have any extension.
    const [file] = await pick();
    return file.uri;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickFile(outputPath) {
    const uri = await pickFileUri();
    if (uri === null) {
      return false;
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'picked-document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`keepLocalCopy returned status "${copy.status}"`);
    }
    await nativeFileStorage.movePath(convertUriToPath(copy.localUri), outputPath);
    return true;
  },
};
