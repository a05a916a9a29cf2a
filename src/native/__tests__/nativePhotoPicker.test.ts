import { unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { nativePhotoPicker } from '../nativePhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/files',
  TemporaryDirectoryPath: '/app/cache',
  exists: () => Promise.resolve(true),
  readDir: () =>
    Promise.resolve(
      ['rn_image_picker_lib_temp_1.jpg', 'share'].map((name) => ({
        name,
        isDirectory: () => false,
      })),
    ),
  unlink: jest.fn(() => Promise.resolve()),
}));

it('returns a decoded path and the capture time in UTC', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [
      { uri: 'file:///cache/a%20b.jpg', timestamp: '2027-01-08T13:30:00.000+0100' },
      { uri: 'file:///cache/c.jpg' },
    ],
  });

  expect(await nativePhotoPicker.pickPhotos('library', 2)).toEqual({
    status: 'picked',
    photos: [
      { path: '/cache/a b.jpg', capturedAt: '2027-01-08T12:30:00.000Z' },
      { path: '/cache/c.jpg', capturedAt: null },
    ],
  });
});

it.each<[ImagePickerResponse, string]>([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
])('converts the response %j to status %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await nativePhotoPicker.pickPhotos('camera', 1)).toEqual({ status });
});

it('rejects on an unexpected picker error', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'others' });

  await expect(nativePhotoPicker.pickPhotos('camera', 1)).rejects.toThrow('others');
});

it('reports a blocked camera on iOS, which the picker would not', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await nativePhotoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
});

it('deletes only the picker files from the temporary directory', async () => {
  await nativePhotoPicker.deleteTemporaryFiles();

  expect(jest.mocked(unlink).mock.calls).toEqual([['/app/cache/rn_image_picker_lib_temp_1.jpg']]);
});
