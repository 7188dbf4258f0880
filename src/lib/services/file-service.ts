export interface StoredFile {
  path: string;
  sizeBytes: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

export interface FileDownloadOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

export class HttpStatusError extends Error {
  readonly status: number;

  constructor(url: string, status: number) {
    super(`Unexpected HTTP status: url=${url}, status=${status}`);
    this.status = status;
  }
}

/**
 * Files in the app's persistent storage. A path is relative (`packs/42.db`), because iOS moves the app's directory
 * on an update. Writing creates the parent directory and replaces an existing file.
 */
export interface FileService {
  /** Returns the oldest file first, and an empty list when `directory` does not exist. */
  listFiles(directory: string): Promise<StoredFile[]>;
  /** Returns 0 when `path` does not exist. */
  getFileSize(path: string): Promise<number>;
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array<ArrayBuffer>>;
  /** Returns lower-case hexadecimal. It reads the whole file into memory. */
  computeSha256(path: string): Promise<string>;
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Creates the file when `path` does not exist. */
  appendBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Rejects with `HttpStatusError` for a status outside 200–299. A failure may leave a partial file at `path`. */
  downloadFile(url: string, path: string, options: FileDownloadOptions): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing when `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Copies a file that another library created, such as a recording in the cache directory. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Returns a URI for other libraries. It must not be stored. */
  getUri(path: string): Promise<string>;
  /** Returns the file as a `FormData` part. */
  getBlob(path: string): Promise<Blob>;
  /** Returns the size of everything in the app's persistent storage. */
  getUsedBytes(): Promise<number>;
  getAvailableBytes(): Promise<number>;
}
