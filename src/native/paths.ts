import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

/** The app's private directory: the data directory on Android, the container on iOS. */
export const APP_DIRECTORY = DocumentDirectoryPath.slice(0, DocumentDirectoryPath.lastIndexOf('/'));

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
