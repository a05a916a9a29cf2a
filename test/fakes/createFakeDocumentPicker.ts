import { convertToAsync, type MemoryFileStorage } from '../../dev/services/createMemoryFileStorage';
import type { DocumentPicker } from '../../src/services/DocumentPicker';

export interface FakeDocumentPicker extends DocumentPicker {
  /** The content of the file that the user picks, or null to cancel. */
  selectedBytes: Uint8Array | null;
}

export function createFakeDocumentPicker(fileStorage: MemoryFileStorage): FakeDocumentPicker {
  const documentPicker: FakeDocumentPicker = {
    selectedBytes: null,
    pickFile: convertToAsync((outputPath) => {
      if (documentPicker.selectedBytes) {
        fileStorage.writeBytes(outputPath, documentPicker.selectedBytes);
      }
      return documentPicker.selectedBytes !== null;
    }),
  };
  return documentPicker;
}
