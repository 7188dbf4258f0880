import sumBy from "lodash/sumBy";
import { computeSha256 } from "@/src/lib/compute-sha256";
import { type FileService, HttpStatusError, type StoredFile } from "@/src/lib/services/file-service";
import type { Services } from "@/src/lib/services/services";

/** File contents by path. A `Map` satisfies it in tests; the preview uses IndexedDB. */
interface BlobStorage {
  get(path: string): Blob | undefined | Promise<Blob | undefined>;
  set(path: string, blob: Blob): unknown;
  delete(path: string): unknown;
  /** Their order stands in for the age of the files. */
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

interface FakeFileOptions {
  storage: BlobStorage;
  createUri: (blob: Blob, path: string) => string;
  readUri: (uri: string) => Promise<Blob>;
  fetch: Services["fetch"];
  getAvailableBytes: () => Promise<number>;
}

export function createFakeFileService(options: FakeFileOptions): FileService {
  const { storage, createUri, readUri, fetch, getAvailableBytes } = options;

  async function getBlob(path: string): Promise<Blob> {
    const blob = await storage.get(path);
    if (blob === undefined) {
      throw new Error(`File does not exist: path=${path}`);
    }
    return blob;
  }

  async function listFilesByPrefix(prefix: string): Promise<StoredFile[]> {
    const paths = [...(await storage.keys())].filter((path) => path.startsWith(prefix));
    return Promise.all(paths.map(async (path) => ({ path, sizeBytes: await getFileSize(path) })));
  }

  async function getFileSize(path: string): Promise<number> {
    return (await storage.get(path))?.size ?? 0;
  }

  return {
    getBlob,
    getUri: async (path) => createUri(await getBlob(path), path),
    getAvailableBytes,
    getUsedBytes: async () => sumBy(await listFilesByPrefix(""), (file) => file.sizeBytes),
    listFiles: (directory) => listFilesByPrefix(`${directory}/`),
    getFileSize,
    async readBytes(path, range) {
      const blob = await getBlob(path);
      const slice = range === undefined ? blob : blob.slice(range.offset, range.offset + range.length);
      return new Uint8Array(await slice.arrayBuffer());
    },
    computeSha256: async (path) => computeSha256(new Uint8Array(await (await getBlob(path)).arrayBuffer())),
    async writeBytes(path, bytes) {
      await storage.set(path, new Blob([bytes]));
    },
    async appendBytes(path, bytes) {
      await storage.set(path, new Blob([(await storage.get(path)) ?? "", bytes]));
    },
    async downloadFile(url, path, { headers, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) {
        throw new HttpStatusError(url, response.status);
      }
      await storage.set(path, await readBody(response, onProgress));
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

async function readBody(response: Response, onProgress?: (receivedBytes: number) => void): Promise<Blob> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  let chunk = (await reader?.read())?.value;
  while (chunk !== undefined) {
    chunks.push(chunk);
    onProgress?.(sumBy(chunks, "length"));
    chunk = (await reader?.read())?.value;
  }
  return new Blob(chunks);
}
