import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileStorage } from '../services/FileStorage';
import { convertPathToUri } from './paths';
import { redactFailure } from './redactFailure';

export const nativeFileStorage: FileStorage = {
  documentDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  getFileUri: convertPathToUri,
  pathExists: exists,
  createDirectory: (path) => redactFailure('mkdir', mkdir(path)),
  async listDirectory(path) {
    const items = (await exists(path)) ? await redactFailure('readDir', readDir(path)) : [];
    return items.map((item) => ({
      name: item.name,
      path: `${path}/${item.name}`,
      isDirectory: item.isDirectory(),
      byteCount: item.size,
    }));
  },
  readTextFile: (path) => redactFailure('readFile', readFile(path, 'utf8')),
  async readFileHeader(path, byteCount) {
    // For an empty file, Android's `read` passes a length of -1 to the Base64 encoder.
    const { size } = await redactFailure('stat', stat(path));
    return size === 0 ? '' : redactFailure('read', read(path, byteCount, 0, 'ascii'));
  },
  writeTextFile: (path, text) => redactFailure('writeFile', writeFile(path, text, 'utf8')),
  copyFile: (sourcePath, destinationPath) =>
    redactFailure('copyFile', copyFile(sourcePath, destinationPath)),
  movePath: (sourcePath, destinationPath) =>
    redactFailure('moveFile', moveFile(sourcePath, destinationPath)),
  async deletePath(path) {
    if (await exists(path)) {
      await redactFailure('unlink', unlink(path));
    }
  },
  getFreeByteCount: async () => (await getFSInfo()).freeSpace,
};
