import { strFromU8, strToU8 } from 'fflate';
import type { DirectoryEntry, FileStorage } from '../../src/services/FileStorage';

/** The content of a file, or null for a directory. */
export type FileNode = Uint8Array | null;

export interface MemoryFileStorage extends FileStorage {
  readBytes: (path: string) => Uint8Array;
  /** Creates missing parent directories. */
  writeBytes: (path: string, bytes: Uint8Array) => void;
  hasPath: (path: string) => boolean;
  /** Every file under `directory`, at any depth, sorted. */
  listFilePaths: (directory: string) => string[];
}

interface MemoryFileStorageOptions {
  initialNodes?: Iterable<[string, FileNode]>;
  /** `node` is undefined when the path was deleted. */
  onChange?: (path: string, node: FileNode | undefined) => void;
}

const DOCUMENT_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';
const FREE_BYTE_COUNT = 64 * 1024 ** 3;

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Wraps a function so that it resolves with its result and rejects with what it throws. */
export function convertToAsync<Parameters extends unknown[], Result>(
  operation: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Promise<Result> {
  return (...parameters) => new Promise((resolve) => resolve(operation(...parameters)));
}

/** Applies the stricter platform's rule wherever iOS and Android differ. */
export function createMemoryFileStorage({
  initialNodes = [],
  onChange,
}: MemoryFileStorageOptions = {}): MemoryFileStorage {
  const nodes = new Map<string, FileNode>([
    [DOCUMENT_DIRECTORY, null],
    [CACHE_DIRECTORY, null],
    ...initialNodes,
  ]);

  function setNode(path: string, node: FileNode): void {
    nodes.set(path, node);
    onChange?.(path, node);
  }

  function listTree(path: string): [string, FileNode][] {
    const node = nodes.get(path);
    if (node === undefined) {
      return [];
    }
    const descendants =
      node === null ? [...nodes].filter(([other]) => other.startsWith(`${path}/`)) : [];
    return [[path, node], ...descendants];
  }

  function createDirectory(path: string): void {
    if (path !== '' && !nodes.has(path)) {
      createDirectory(getParentPath(path));
      setNode(path, null);
    }
  }

  function assertExists(path: string): void {
    if (path !== '' && !nodes.has(path)) {
      throw new Error(`ENOENT: ${path} does not exist`);
    }
  }

  function assertCreatable(path: string): void {
    assertExists(getParentPath(path));
    if (nodes.has(path)) {
      throw new Error(`EEXIST: ${path} already exists`);
    }
  }

  function readBytes(path: string): Uint8Array {
    const node = nodes.get(path);
    if (!node) {
      throw new Error(`ENOENT: ${path} is not a file`);
    }
    return node;
  }

  function deletePath(path: string): void {
    for (const [deletedPath] of listTree(path)) {
      nodes.delete(deletedPath);
      onChange?.(deletedPath, undefined);
    }
  }

  function listDirectory(directory: string): DirectoryEntry[] {
    return listTree(directory)
      .filter(([path]) => getParentPath(path) === directory)
      .map(([path, node]) => ({
        name: path.slice(directory.length + 1),
        path,
        isDirectory: node === null,
        byteCount: node?.length ?? 0,
      }));
  }

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    readBytes,
    writeBytes(path, bytes) {
      createDirectory(getParentPath(path));
      setNode(path, bytes);
    },
    hasPath: (path) => nodes.has(path),
    listFilePaths: (directory) =>
      listTree(directory)
        .flatMap(([path, node]) => (node ? [path] : []))
        .sort(),
    getFileUri: (path) => `file://${path}`,
    pathExists: (path) => Promise.resolve(nodes.has(path)),
    createDirectory: convertToAsync(createDirectory),
    listDirectory: convertToAsync(listDirectory),
    readTextFile: convertToAsync((path) => strFromU8(readBytes(path))),
    readFileHeader: convertToAsync((path, byteCount) =>
      strFromU8(readBytes(path).subarray(0, byteCount), true),
    ),
    writeTextFile: convertToAsync((path, text) => {
      assertExists(getParentPath(path));
      setNode(path, strToU8(text));
    }),
    copyFile: convertToAsync((sourcePath, destinationPath) => {
      assertCreatable(destinationPath);
      setNode(destinationPath, readBytes(sourcePath));
    }),
    movePath: convertToAsync((sourcePath, destinationPath) => {
      assertExists(sourcePath);
      assertCreatable(destinationPath);
      for (const [path, node] of listTree(sourcePath)) {
        setNode(destinationPath + path.slice(sourcePath.length), node);
      }
      deletePath(sourcePath);
    }),
    deletePath: convertToAsync(deletePath),
    getFreeByteCount: () => Promise.resolve(FREE_BYTE_COUNT),
  };
}
