export interface StoredFile {
  path: string;
  sizeBytes: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * Files in the app's persistent storage. A path is relative (`packs/42.db`), because iOS moves the app's directory
 * on an update. Writing creates the parent directory and replaces an existing file.
 */
export interface FileService {
  /** Returns an empty list when `directory` does not exist. */
  listFiles(directory: string): Promise<StoredFile[]>;
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array<ArrayBuffer>>;
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing when `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Copies a file that another library created, such as a recording in the cache directory. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Returns a URI for other libraries. It must not be stored. */
  getUri(path: string): Promise<string>;
  /** Returns the file as a `FormData` part. */
  getBlob(path: string): Promise<Blob>;
}
