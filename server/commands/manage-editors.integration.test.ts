import { spawnSync } from "node:child_process";
import { createTestDatabase } from "@/dev/testing/test-database";
import { createEditor, listEditorNames, verifyCredentials } from "@/server/editors/editor-accounts";

let database;
let databaseUrl;
let close;

beforeEach(async () => {
  ({ database, databaseUrl, close } = await createTestDatabase());
});

afterEach(() => close());

function runEditorsCommand(...commandArguments) {
  const result = spawnSync(
    process.execPath,
    ["--import", "tsx", "server/commands/manage-editors.ts", ...commandArguments],
    {
      encoding: "utf8",
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
  return { ...result, password: /Password: (.+)/.exec(result.stdout)?.[1] };
}

test("lists no editor in a new installation", () => {
  expect(runEditorsCommand("list")).toMatchObject({ status: 0, stdout: "" });
});

test("creates an editor with the password that it prints", async () => {
  const { password } = runEditorsCommand("create", "Gülê");

  expect(await verifyCredentials(database, "gülê", password)).toBe(true);
});

test("replaces the password on a reset", async () => {
  await createEditor(database, "deniz", "old password");

  const { password } = runEditorsCommand("reset", "deniz");

  expect(await verifyCredentials(database, "deniz", password)).toBe(true);
  expect(await verifyCredentials(database, "deniz", "old password")).toBe(false);
});

test("removes an editor", async () => {
  await createEditor(database, "deniz", "password");

  runEditorsCommand("remove", "deniz");

  expect(await listEditorNames(database)).toEqual([]);
});

test("refuses a name that is taken", async () => {
  await createEditor(database, "deniz", "password");

  expect(runEditorsCommand("create", "deniz")).toMatchObject({ status: 1, stderr: 'Editor "deniz" already exists.\n' });
});
