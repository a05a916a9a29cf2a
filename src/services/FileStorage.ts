export interface DirectoryEntry {
  name: string;
  path: string;
  isDirectory: boolean;
  byteCount: number;
}

/** Every path is absolute and has no URI scheme. */
export interface FileStorage {
  documentDirectory: string;
  /** The system can empty it at any time. Files to share must be in it. */
  cacheDirectory: string;
  /** Returns a URI that an image component can load. */
  getFileUri: (path: string) => string;
  pathExists: (path: string) => Promise<boolean>;
  /** Creates missing parents too, and accepts an existing directory. */
  createDirectory: (path: string) => Promise<void>;
  /** Returns the direct children, or nothing when the directory is missing. */
  listDirectory: (path: string) => Promise<DirectoryEntry[]>;
  readTextFile: (path: string) => Promise<string>;
  /** Returns up to `byteCount` leading bytes, one character per byte. */
  readFileHeader: (path: string, byteCount: number) => Promise<string>;
  /** Writes UTF-8, not atomically. The parent directory must exist. */
  writeTextFile: (path: string, text: string) => Promise<void>;
  /** The destination must not exist, and its parent directory must. */
  copyFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Renames a file or directory. The destination must not exist, and its parent directory must. */
  movePath: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes a file or a directory tree, and accepts a missing path. */
  deletePath: (path: string) => Promise<void>;
  getFreeByteCount: () => Promise<number>;
}
