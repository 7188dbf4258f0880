import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { ByteRange, FileService } from "../file-service";

export const phoneFileService: FileService = {
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    const files = directory.exists ? directory.list().filter((item) => item instanceof File) : [];
    return files.map((file) => ({ path: `${directoryPath}/${file.name}`, sizeBytes: file.size }));
  },
  readBytes: async (path, range) => (range === undefined ? getFile(path).bytes() : readRange(getFile(path), range)),
  writeBytes: async (path, bytes) => prepareDestination(path).write(bytes),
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
};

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
