import ImageResizer from '@bam.tech/react-native-image-resizer';
import { copyFile } from '@dr.pogodin/react-native-fs';
import { PixelRatio, Platform, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { nativeImages } from '../nativeImages';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(() => Promise.resolve({})),
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(() => Promise.resolve('file:///external/shot.png')),
  releaseCapture: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/files',
  copyFile: jest.fn(() => Promise.resolve()),
}));

function captureCard() {
  return nativeImages.captureView(new View({}), { width: 1080, height: 1350 }, '/cache/card.png');
}

it('resizes from a URI, with quality as a percentage, no metadata and no upscaling', async () => {
  await nativeImages.resizeImage('/cache/a.jpg', { maxEdgePixels: 2048, jpegQuality: 0.8 });

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///cache/a.jpg',
    2048,
    2048,
    'JPEG',
    80,
    0,
    null,
    false,
    {
      mode: 'contain',
      onlyScaleDown: true,
    },
  );
});

it.each([
  ['ios', { width: 360, height: 450 }],
  ['android', { width: 1080, height: 1350 }],
] as const)('on %s at pixel ratio 3 requests a capture of %j', async (platform, size) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await captureCard();

  expect(jest.mocked(captureRef).mock.lastCall?.[1]).toMatchObject(size);
});

it('copies the capture to outputPath', async () => {
  await captureCard();

  expect(copyFile).toHaveBeenLastCalledWith('/external/shot.png', '/cache/card.png');
});
