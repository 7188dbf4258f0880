import { createStore, del, get, keys, set } from "idb-keyval";
import type { FileService } from "@/src/lib/services/file-service";
import { createFakeFileService } from "./fake-file-service";

/** Keeps files in one IndexedDB database per `releaseKey`, so that serving another release shows its own pack. */
export function createPreviewFileService(releaseKey: string): FileService {
  const store = createStore(`cekuye-files-${releaseKey}`, "files");
  return createFakeFileService({
    storage: {
      get: (path) => get<Blob>(path, store),
      set: (path, blob) => set(path, blob, store),
      delete: (path) => del(path, store),
      keys: () => keys<string>(store),
    },
    createUri: (blob) => URL.createObjectURL(blob),
    readUri: async (uri) => (await fetch(uri)).blob(),
    fetch: (url, init) => fetch(url, init),
    async getAvailableBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  });
}
