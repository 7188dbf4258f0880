import Database from "better-sqlite3";
import { adaptDatabase } from "@/server/pack/adapt-database";
import { prepareUserDatabase } from "./user-database";

const CREATE_TABLE = "CREATE TABLE item (name TEXT)";
const INSERT_ITEM = "INSERT INTO item (name) VALUES (?)";

function openConnection() {
  return adaptDatabase(new Database(":memory:"));
}

test("applies only the migrations that are pending", async () => {
  const connection = openConnection();
  await (await prepareUserDatabase(connection, [CREATE_TABLE])).runAsync(INSERT_ITEM, ["first"]);

  const database = await prepareUserDatabase(connection, [CREATE_TABLE, "ALTER TABLE item ADD size INTEGER"]);

  expect(await database.getAllAsync("SELECT * FROM item", [])).toEqual([{ name: "first", size: null }]);
});

test("leaves no part of a failed migration behind", async () => {
  const connection = openConnection();

  await Promise.allSettled([prepareUserDatabase(connection, [`${CREATE_TABLE}; INVALID SQL`])]);

  expect(await connection.getAllAsync("SELECT name FROM sqlite_schema", [])).toEqual([]);
});

test("keeps a concurrent write when a transaction rolls back", async () => {
  const database = await prepareUserDatabase(openConnection(), [CREATE_TABLE]);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.runAsync(INSERT_ITEM, ["rolled back"]);
      throw new Error("Simulated failure");
    }),
    database.runAsync(INSERT_ITEM, ["concurrent"]),
  ]);

  expect(await database.getAllAsync("SELECT name FROM item", [])).toEqual([{ name: "concurrent" }]);
});
