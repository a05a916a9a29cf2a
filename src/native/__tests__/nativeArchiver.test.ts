import { subscribe, zip } from 'react-native-zip-archive';
import { nativeArchiver } from '../nativeArchiver';

jest.mock('react-native-zip-archive', () => ({ subscribe: jest.fn(), zip: jest.fn() }));

it('forwards progress events', async () => {
  const onProgress = jest.fn();
  jest.mocked(zip).mockResolvedValue('/archive.zip');
  jest.mocked(subscribe).mockImplementation((listener) => {
    listener({ progress: 0.5, filePath: '' });
    return { remove: jest.fn() };
  });

  await nativeArchiver.zipDirectory('/staging', '/archive.zip', { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

it('unsubscribes when the operation fails', async () => {
  const remove = jest.fn();
  jest.mocked(subscribe).mockReturnValue({ remove });
  jest.mocked(zip).mockRejectedValue({ code: 'ERR_CANCELLED' });

  await expect(nativeArchiver.zipDirectory('/staging', '/archive.zip')).rejects.toThrow(
    'ERR_CANCELLED',
  );

  expect(remove).toHaveBeenCalledTimes(1);
});
