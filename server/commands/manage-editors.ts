import { randomBytes } from "node:crypto";
import { program } from "commander";
import { readDatabaseUrl } from "@/server/configuration";
import type { Database } from "@/server/database/database";
import { openDatabase } from "@/server/database/open-database";
import {
  createEditor,
  listEditorNames,
  normalizeEditorName,
  removeEditor,
  resetPassword,
} from "@/server/editors/editor-accounts";
import { runCommand } from "@/server/run-command";

const PASSWORD_SIZE_BYTES = 15;

/** Passwords are generated, so that none is weak or reaches the shell history. */
function generatePassword(): string {
  return randomBytes(PASSWORD_SIZE_BYTES).toString("base64url");
}

async function runWithDatabase<Result>(operation: (database: Database) => Promise<Result>): Promise<Result> {
  const database = await openDatabase(readDatabaseUrl(process.env));
  try {
    return await operation(database);
  } finally {
    await database.destroy();
  }
}

program.name("npm run editors --").description("Manages the back office accounts in the database at DATABASE_URL.");

program
  .command("create")
  .description("create an editor and print the password")
  .argument("<name>", "user name", normalizeEditorName)
  .action(async (name: string) => {
    const password = generatePassword();
    await runWithDatabase((database) => createEditor(database, name, password));
    console.log(`Created editor "${name}".\nPassword: ${password}`);
  });

program
  .command("reset")
  .description("print a new password and end the editor's sessions")
  .argument("<name>", "user name", normalizeEditorName)
  .action(async (name: string) => {
    const password = generatePassword();
    await runWithDatabase((database) => resetPassword(database, name, password));
    console.log(`Reset the password of editor "${name}".\nPassword: ${password}`);
  });

program
  .command("remove")
  .description("remove an editor and end their sessions")
  .argument("<name>", "user name", normalizeEditorName)
  .action(async (name: string) => {
    await runWithDatabase((database) => removeEditor(database, name));
    console.log(`Removed editor "${name}".`);
  });

program
  .command("list")
  .description("print every editor's name")
  .action(async () => {
    for (const name of await runWithDatabase(listEditorNames)) {
      console.log(name);
    }
  });

runCommand(() => program.parseAsync());
