import type { FileService } from "@/src/lib/services/file-service";

/** File contents by path. A `Map` satisfies it in tests; the preview uses IndexedDB. */
export interface BlobStorage {
  get(path: string): Blob | undefined | Promise<Blob | undefined>;
  set(path: string, blob: Blob): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

export interface FakeFileOptions {
  storage: BlobStorage;
  createUri: (blob: Blob, path: string) => string;
  readUri: (uri: string) => Promise<Blob>;
}

export function createFakeFileService({ storage, createUri, readUri }: FakeFileOptions): FileService {
  async function getBlob(path: string): Promise<Blob> {
    const blob = await storage.get(path);
    if (blob === undefined) {
      throw new Error(`File does not exist: path=${path}`);
    }
    return blob;
  }

  return {
    getBlob,
    getUri: async (path) => createUri(await getBlob(path), path),
    async listFiles(directory) {
      const paths = [...(await storage.keys())].filter((path) => path.startsWith(`${directory}/`));
      return Promise.all(paths.map(async (path) => ({ path, sizeBytes: (await getBlob(path)).size })));
    },
    async readBytes(path, range) {
      const blob = await getBlob(path);
      const slice = range === undefined ? blob : blob.slice(range.offset, range.offset + range.length);
      return new Uint8Array(await slice.arrayBuffer());
    },
    async writeBytes(path, bytes) {
      await storage.set(path, new Blob([bytes]));
    },
    async moveFile(sourcePath, destinationPath) {
      await storage.set(destinationPath, await getBlob(sourcePath));
      await storage.delete(sourcePath);
    },
    async deleteFile(path) {
      await storage.delete(path);
    },
    async importFile(sourceUri, path) {
      await storage.set(path, await readUri(sourceUri));
    },
  };
}
