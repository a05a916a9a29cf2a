import { nativeFileStorage } from '../nativeFileStorage';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const rejectMissingPath = (path: string) =>
    Promise.reject(Object.assign(new Error(`no such file: ${path}`), { code: 'ENOENT' }));
  return {
    DocumentDirectoryPath: '/app/files',
    exists: () => Promise.resolve(false),
    copyFile: rejectMissingPath,
    readDir: rejectMissingPath,
    stat: () => Promise.resolve({ size: 0 }),
    unlink: rejectMissingPath,
  };
});

it('accepts deleting a missing path', async () => {
  await expect(nativeFileStorage.deletePath('/missing')).resolves.toBeUndefined();
});

it('lists nothing for a missing directory', async () => {
  expect(await nativeFileStorage.listDirectory('/missing')).toEqual([]);
});

it('returns an empty header for an empty file', async () => {
  expect(await nativeFileStorage.readFileHeader('/empty.zip', 2)).toBe('');
});

it('keeps the path out of an error message', async () => {
  await expect(nativeFileStorage.copyFile('/Kitchen pothos.jpg', '/copy.jpg')).rejects.toEqual(
    new Error('copyFile failed with code ENOENT'),
  );
});

it('percent-encodes a file URI', () => {
  expect(nativeFileStorage.getFileUri('/cache/jar #1.png')).toBe('file:///cache/jar%20%231.png');
});
