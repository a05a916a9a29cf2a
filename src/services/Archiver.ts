export interface ArchiveEntry {
  /** The entry name as stored in the archive. It is untrusted input. */
  path: string;
  /** The uncompressed size that the archive declares. */
  byteCount: number;
  isDirectory: boolean;
}

export interface ArchiveOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the operation and can leave partial output behind. */
  signal?: AbortSignal;
}

interface ExtractOptions extends ArchiveOptions {
  /** Extracts only these entries. */
  entryPaths?: string[];
}

/** Reads and writes ZIP files without passing their content through JavaScript. */
export interface Archiver {
  /** Puts the content of a non-empty directory at the root of a new archive. */
  zipDirectory: (
    sourceDirectory: string,
    zipPath: string,
    options?: ArchiveOptions,
  ) => Promise<void>;
  /** Rejects when the file is not a complete ZIP. */
  listEntries: (zipPath: string) => Promise<ArchiveEntry[]>;
  extractArchive: (
    zipPath: string,
    outputDirectory: string,
    options?: ExtractOptions,
  ) => Promise<void>;
}
