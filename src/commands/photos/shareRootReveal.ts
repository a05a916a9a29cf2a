import type { View } from 'react-native';
import type { AppContext } from '../AppContext';
import { prepareShareDirectory } from '../shareDirectory';

const IMAGE_SIZE = { width: 1080, height: 1350 };

/** Renders the card to a PNG and opens the share sheet. Cancelling the sheet is not an error. */
export async function shareRootReveal(
  { fileStorage, images, shareSheet }: AppContext,
  cardView: View,
): Promise<void> {
  const path = `${await prepareShareDirectory(fileStorage, 'root-reveal')}/root-reveal.png`;
  await images.captureView(cardView, IMAGE_SIZE, path);
  await shareSheet.shareFile(path, 'image/png');
}
