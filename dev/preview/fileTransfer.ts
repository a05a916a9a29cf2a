import type { DocumentPicker } from '../../src/services/DocumentPicker';
import type { PhotoPicker } from '../../src/services/PhotoPicker';
import type { ShareSheet } from '../../src/services/ShareSheet';
import type { MemoryFileStorage } from '../services/createMemoryFileStorage';
import { readBlob, writeBlob } from './createIndexedDbFileStorage';
import { readUrlParameter } from './urlParameters';

function getUploadDirectory(fileStorage: MemoryFileStorage): string {
  return `${fileStorage.cacheDirectory}/uploads`;
}

/** Opens the browser's file chooser, and returns the paths of the copied files. */
async function uploadFiles(
  fileStorage: MemoryFileStorage,
  attributes: { accept?: string; multiple?: boolean },
): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => {
      const path = `${getUploadDirectory(fileStorage)}/${crypto.randomUUID()}`;
      await writeBlob(fileStorage, path, file);
      return path;
    }),
  );
}

export function createFileInputPhotoPicker(fileStorage: MemoryFileStorage): PhotoPicker {
  return {
    async pickPhotos(source, selectionLimit) {
      if (source === 'camera' && readUrlParameter('camera') === 'denied') {
        return { status: 'denied' };
      }
      const paths = await uploadFiles(fileStorage, {
        accept: 'image/*',
        multiple: selectionLimit > 1,
      });
      const photos = paths.map((path) => ({ path, capturedAt: null }));
      return photos.length === 0 ? { status: 'cancelled' } : { status: 'picked', photos };
    },
    deleteTemporaryFiles: () => fileStorage.deletePath(getUploadDirectory(fileStorage)),
  };
}

export function createFileInputDocumentPicker(fileStorage: MemoryFileStorage): DocumentPicker {
  return {
    async pickFile(outputPath) {
      const [path] = await uploadFiles(fileStorage, {});
      if (path !== undefined) {
        await fileStorage.movePath(path, outputPath);
      }
      return path !== undefined;
    },
  };
}

export function createDownloadShareSheet(fileStorage: MemoryFileStorage): ShareSheet {
  return {
    shareFile(path, mimeType) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(readBlob(fileStorage, path, mimeType));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      return Promise.resolve('shared');
    },
  };
}
