import { moveFile, writeFile } from '@dr.pogodin/react-native-fs';
import { type DocumentPickerResponse, keepLocalCopy, pick } from '@react-native-documents/picker';
import { nativeDocumentPicker } from '../nativeDocumentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/files',
  moveFile: jest.fn(() => Promise.resolve()),
  writeFile: jest.fn(() => Promise.resolve()),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(() => Promise.resolve([{ uri: 'content://backup' }])),
}));

it('returns false when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await nativeDocumentPicker.pickFile('/cache/backup.zip')).toBe(false);
});

it('moves the local copy to outputPath', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri: '', localUri: 'file:///cache/a%20b/document' },
    ]);

  await nativeDocumentPicker.pickFile('/cache/backup.zip');

  expect(moveFile).toHaveBeenCalledWith('/cache/a b/document', '/cache/backup.zip');
});

it('rejects when the local copy fails, although the library resolves', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri: '', copyError: 'disk full' }]);

  await expect(nativeDocumentPicker.pickFile('/cache/backup.zip')).rejects.toThrow(
    'status "error"',
  );
});

it('writes an empty file when Android refuses to copy one', async () => {
  const emptyFile = { uri: 'content://empty', size: 0 } as DocumentPickerResponse;
  jest.mocked(pick).mockResolvedValueOnce([emptyFile]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri: '', copyError: 'No data was copied' }]);

  await nativeDocumentPicker.pickFile('/cache/backup.zip');

  expect(writeFile).toHaveBeenCalledWith('/cache/backup.zip', '', 'utf8');
});
