import Share from 'react-native-share';
import type { ShareSheet } from '../services/ShareSheet';
import { convertPathToUri } from './paths';
import { redactFailure } from './redactFailure';

export const nativeShareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    const options = { url: convertPathToUri(path), type: mimeType, failOnCancel: false };
    const { success } = await redactFailure('Share.open', Share.open(options));
    return success ? 'shared' : 'cancelled';
  },
};
