import path from "node:path";
import { TEST_LOGIN } from "@/dev/test-login";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { readConfiguration } from "@/server/configuration";
import type { Database } from "@/server/database/database";
import { openDatabase } from "@/server/database/open-database";
import { countEntries } from "@/server/dictionary/entry-search";
import { insertEntries } from "@/server/dictionary/entry-store";
import { loadGuideAndCalendar } from "@/server/dictionary/reference-documents";
import { createEditor, listEditorNames } from "@/server/editors/editor-accounts";
import { readStarterLexicon } from "@/server/import/read-lexicon-files";
import { OperatorError } from "@/server/operator-error";
import { publishRelease } from "@/server/release/publish-release";
import { readManifest } from "@/server/release/read-release";
import { listReleases } from "@/server/release/release-store";
import { runCommand } from "@/server/run-command";
import { runServer } from "@/server/run-server";

const DEFAULT_ENVIRONMENT = {
  RELEASE_DIRECTORY: path.join(__dirname, "../../.cache/server-release"),
  LOG_LEVEL: "warn",
};

async function addTestLogin(database: Database): Promise<void> {
  const editorNames = await listEditorNames(database);
  if (editorNames.length === 0) {
    await createEditor(database, TEST_LOGIN.name, TEST_LOGIN.password);
  } else if (!editorNames.includes(TEST_LOGIN.name)) {
    throw new OperatorError("DATABASE_URL names a database with real editors; dev:server adds no test login to it.");
  }
}

async function addStarterContent(database: Database, releaseDirectory: string): Promise<void> {
  if ((await countEntries(database)) === 0) {
    await loadGuideAndCalendar(database, TEST_LOGIN.name);
    await insertEntries(database, await readStarterLexicon(), TEST_LOGIN.name);
  }
  // The default directory may hold a release of another database.
  if ((await listReleases(database)).length === 0 || (await readManifest(releaseDirectory)) === null) {
    await publishRelease(database, { releaseDirectory, editorName: TEST_LOGIN.name });
  }
}

runCommand(async () => {
  const configuration = readConfiguration({ ...DEFAULT_ENVIRONMENT, ...process.env });
  const database = await openDatabase(configuration.databaseUrl);
  await addTestLogin(database);
  await addStarterContent(database, configuration.releaseDirectory);
  const serverUrl = await runServer(configuration, database);
  console.log(
    `Back office: ${serverUrl}${ADMIN_PATHS.root}\nUser name: ${TEST_LOGIN.name}\nPassword: ${TEST_LOGIN.password}`,
  );
});
