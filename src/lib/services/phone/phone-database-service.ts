import { File, Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import type { DatabaseService } from "../database-service";

export const phoneDatabaseService: DatabaseService = {
  openUserDatabase: () => openDatabaseAsync("user.db"),

  async openPack(path) {
    const file = new File(Paths.document, path);
    // A cached connection could refer to an earlier file of the same name.
    const database = await openDatabaseAsync(file.name, { useNewConnection: true }, file.parentDirectory.uri);
    await database.execAsync("PRAGMA query_only = ON");
    return database;
  },
};
