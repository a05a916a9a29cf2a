import { nativeShareSheet } from '../nativeShareSheet';

jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/app/files' }));
jest.mock('react-native-share', () => ({
  open: ({ failOnCancel = true }) =>
    failOnCancel
      ? Promise.reject(new Error('User did not share'))
      : Promise.resolve({ success: false }),
}));

it('resolves when the user cancels', async () => {
  expect(await nativeShareSheet.shareFile('/cache/card.png', 'image/png')).toBe('cancelled');
});
