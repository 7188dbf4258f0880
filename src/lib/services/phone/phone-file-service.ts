import { Directory, File, FileMode, Paths } from "expo-file-system";
import sortBy from "lodash/sortBy";
import { computeSha256 } from "@/src/lib/compute-sha256";
import { type ByteRange, type FileDownloadOptions, type FileService, HttpStatusError } from "../file-service";

// expo-file-system reports an HTTP status only in its error message, with a colon on Android and without one on iOS.
const HTTP_STATUS_PATTERN = /response has status:? (\d+)/;

export const phoneFileService: FileService = {
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    const files = directory.exists ? directory.list().filter((item) => item instanceof File) : [];
    return sortBy(files, "lastModified").map((file) => ({
      path: `${directoryPath}/${file.name}`,
      sizeBytes: file.size,
    }));
  },
  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : 0;
  },
  readBytes: async (path, range) => (range === undefined ? getFile(path).bytes() : readRange(getFile(path), range)),
  computeSha256: async (path) => computeSha256(await getFile(path).bytes()),
  writeBytes: async (path, bytes) => prepareDestination(path).write(bytes),
  appendBytes: async (path, bytes) => appendBytes(prepareDestination(path), bytes),
  downloadFile,
  moveFile: (sourcePath, destinationPath) =>
    getFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) {
      file.delete();
    }
  },
  importFile: (sourceUri, path) => new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
  getUri: async (path) => getFile(path).uri,
  getBlob: async (path) => getFile(path),
  getUsedBytes: async () => Paths.document.size ?? 0,
  getAvailableBytes: async () => Paths.availableDiskSpace,
};

async function downloadFile(
  url: string,
  path: string,
  { headers, signal, onProgress }: FileDownloadOptions,
): Promise<void> {
  try {
    await File.downloadFileAsync(url, prepareDestination(path), {
      // The URL cache of iOS does not distinguish byte ranges of one URL.
      headers: { ...headers, "Cache-Control": "no-store" },
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    });
  } catch (error) {
    const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
    throw status === undefined ? error : new HttpStatusError(url, Number(status));
  }
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  return file;
}

function readRange(file: File, { offset, length }: ByteRange): Uint8Array<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** `File.write` with `append` is avoided: on iOS it reports a full disk as an Objective-C exception. */
function appendBytes(file: File, bytes: Uint8Array): void {
  if (!file.exists) {
    file.create();
  }
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}
