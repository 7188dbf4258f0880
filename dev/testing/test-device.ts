import Database from "better-sqlite3";
import { createFakeFileService } from "@/dev/fakes/fake-file-service";
import { adaptDatabase } from "@/server/pack/adapt-database";
import type { PackContent } from "@/server/pack/write-pack-database";
import { getPackPath } from "@/src/lib/data/pack-files";
import type { Services } from "@/src/lib/services/services";
import type { SharingService } from "@/src/lib/services/sharing-service";
import { buildTestPack } from "./test-pack";
import { createTestReminderServices, type TestReminderServices } from "./test-reminder-services";

/** The services of one simulated phone. Its files and user database outlive a restart of the app. */
export type TestDevice = Services &
  TestReminderServices & {
    /** File contents by `FileService` path, and by URI for files that other libraries would create. */
    storage: Map<string, Blob>;
    /** Rejects like an unreachable server until a test gives it an implementation. */
    fetch: jest.Mock<Promise<Response>, [string, RequestInit?]>;
    sharing: jest.Mocked<SharingService>;
  };

/** Returns a device with a pack of `content` installed, or with no pack when `content` is null. */
export function createTestDevice(content: Partial<PackContent> | null): TestDevice {
  const storage = new Map<string, Blob>();
  if (content !== null) {
    storage.set(getPackPath(content.version ?? 1), new Blob([new Uint8Array(buildTestPack(content))]));
  }
  const fetch = jest
    .fn<Promise<Response>, [string, RequestInit?]>()
    .mockRejectedValue(new Error("Network request failed"));
  const files = createFakeFileService({
    storage,
    createUri: (_blob, path) => path,
    readUri: (uri): Promise<Blob> => files.getBlob(uri),
    fetch,
    getAvailableBytes: async () => Infinity,
  });
  const userDatabase = new Database(":memory:");

  return {
    serverUrl: "https://cekuye.test",
    storage,
    fetch,
    files,
    databases: {
      openUserDatabase: async () => adaptDatabase(userDatabase),
      openPack: async (path) => adaptDatabase(new Database(Buffer.from(await files.readBytes(path)))),
    },
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn().mockResolvedValue(null),
    },
    backgroundTask: { registerTask: jest.fn() },
    setColorScheme: jest.fn(),
    ...createTestReminderServices(),
  };
}
