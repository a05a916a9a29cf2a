import { screen } from '@testing-library/react-native';
import { createTestContext } from '../../../../test/createTestContext';
import { openPhotoTimeline } from '../../../../test/openPhotoTimeline';
import { renderApp, restartApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';
import { t } from '../../../i18n/i18n';

async function addPhotoFrom(source: 'Take a photo' | 'Choose from library') {
  await pressButton('Add photo');
  await pressButton(source);
}

describe('on Detail', () => {
  it('sorts an imported photo by its capture date', async () => {
    const { context } = await openPhotoTimeline([0, 10]);
    context.photoPicker.selection = [{ capturedAt: '2027-04-06T09:00:00.000Z' }];

    await addPhotoFrom('Choose from library');
    await pressButton('Photo, Day 5, 6 Apr');

    expect(screen.getByText('Photo 2 of 3')).toBeOnTheScreen();
  });

  it('finds a photo after the document directory has moved and the cache was emptied', async () => {
    const { context } = await openPhotoTimeline([]);
    const { fileStorage } = context;
    await addPhotoFrom('Take a photo');
    await fileStorage.createDirectory('/moved');
    await fileStorage.movePath('/documents/photos', '/moved/photos');
    await fileStorage.deletePath('/cache');
    fileStorage.documentDirectory = '/moved';

    await restartApp(context);

    const [path = ''] = fileStorage.listFilePaths('/moved/photos');
    const thumbnail = screen.getByTestId('stored-photo', { includeHiddenElements: true });
    expect(thumbnail).toHaveProp('source', [{ uri: `file://${path}` }]);
  });

  it('shows the progress of a batch', async () => {
    const { context } = await openPhotoTimeline([]);
    const { resizeImage } = context.images;
    jest
      .spyOn(context.images, 'resizeImage')
      .mockImplementationOnce(resizeImage)
      .mockReturnValue(new Promise(() => undefined));
    context.photoPicker.selection = [{}, {}, {}];

    await addPhotoFrom('Choose from library');

    expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
  });

  it('says how many of a batch were added, and each reason once', async () => {
    const { context } = await openPhotoTimeline([]);
    context.photoPicker.selection = [{ isUnreadable: true }, {}, { isUnreadable: true }];

    await addPhotoFrom('Choose from library');

    expect(screen.getByText('1 of 3 photos added')).toBeOnTheScreen();
    expect(screen.getByText(t('photos.errors.unreadable'))).toBeOnTheScreen();
  });

  it('links to the system settings when the camera is denied', async () => {
    const { context } = await openPhotoTimeline([]);
    context.photoPicker.selection = 'denied';
    await addPhotoFrom('Take a photo');

    await pressButton('Open settings');

    expect(context.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('suggests the library when the camera is unavailable', async () => {
    const { context } = await openPhotoTimeline([]);
    context.photoPicker.selection = 'unavailable';

    await addPhotoFrom('Take a photo');

    expect(screen.getByText(/^The camera isn’t available/)).toBeOnTheScreen();
  });

  it('explains a picker that rejects', async () => {
    const { context } = await openPhotoTimeline([]);
    jest.spyOn(context.photoPicker, 'pickPhotos').mockRejectedValue(new Error('no activity'));

    await addPhotoFrom('Choose from library');

    expect(screen.getByText(/^Your photo library didn’t open/)).toBeOnTheScreen();
  });

  it('sets selectionLimit to the number of photos that can still be added', async () => {
    const { context } = await openPhotoTimeline([0, 1, 2]);
    const pickPhotos = jest.spyOn(context.photoPicker, 'pickPhotos');

    await addPhotoFrom('Choose from library');

    expect(pickPhotos).toHaveBeenCalledWith('library', 197);
  });

  it('explains the limit instead of offering the picker at 200 photos', async () => {
    await openPhotoTimeline(Array<number>(200).fill(0));

    await pressButton('Add photo');

    expect(screen.getByText('This timeline is full')).toBeOnTheScreen();
    expect(screen.queryByText('Take a photo')).not.toBeOnTheScreen();
  });
});

describe('on the form', () => {
  async function openFormWithPhoto() {
    const context = await createTestContext();
    await renderApp(context);
    await pressButton('Add a cutting');
    await addPhotoFrom('Take a photo');
    return context.fileStorage;
  }

  it('deletes the picked file when another replaces it', async () => {
    const fileStorage = await openFormWithPhoto();

    await pressButton('Change photo');
    await pressButton('Choose from library');

    expect(fileStorage.listFilePaths('/cache')).toEqual(['/cache/picker/2.jpg']);
  });

  it('deletes the picked file when it is removed', async () => {
    const fileStorage = await openFormWithPhoto();

    await pressButton('Change photo');
    await pressButton('Remove photo');

    expect(fileStorage.listFilePaths('/cache')).toEqual([]);
  });

  it('leaves no file when the form is abandoned', async () => {
    const fileStorage = await openFormWithPhoto();

    await pressButton('Close');
    await pressButton('Discard');

    expect(fileStorage.listFilePaths('/cache')).toEqual([]);
    expect(fileStorage.listFilePaths('/documents/photos')).toEqual([]);
  });
});
