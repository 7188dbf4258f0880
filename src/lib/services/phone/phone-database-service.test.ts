import { Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { openTestPack } from "@/dev/testing/test-pack";
import { phoneDatabaseService } from "./phone-database-service";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => {
  openDatabaseAsync.mockResolvedValue(openTestPack({}));
});

test("opens a pack in its directory, on a connection of its own", async () => {
  await phoneDatabaseService.openPack("packs/42.db");

  const expectedDirectory = expect.stringMatching(`^${Paths.document.uri}packs/?$`);
  expect(openDatabaseAsync).toHaveBeenLastCalledWith("42.db", { useNewConnection: true }, expectedDirectory);
});

test("refuses to write to a pack", async () => {
  const pack = await phoneDatabaseService.openPack("packs/42.db");

  await expect(pack.execAsync("DELETE FROM pack_info")).rejects.toMatchObject({
    message: expect.stringContaining("readonly"),
  });
});
