import { readConfiguration } from "@/server/configuration";
import { openDatabase } from "@/server/database/open-database";
import { runCommand } from "@/server/run-command";
import { runServer } from "@/server/run-server";

runCommand(async () => {
  const configuration = readConfiguration(process.env);
  await runServer(configuration, await openDatabase(configuration.databaseUrl));
});
