import { type ChildProcess, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { sql } from "kysely";
import { createServerStorage, type ServerStorage } from "./server-storage";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
// The `tsx` executable would start a second process, which a SIGKILL would not reach.
const NODE_ARGUMENTS = ["--import", "tsx", "server/commands/start-server.ts"];
const LISTENING_MESSAGE = /Server listening at (http:[^"]+)/;
const TERMINATION_TIMEOUT_MS = 5000;

export interface ServerProcess extends ServerStorage {
  url: string;
  /** The lines that the server has logged so far. */
  logLines: string[];
  /** Sends `signal`, by default SIGKILL, and resolves to the exit code. */
  kill: (signal?: NodeJS.Signals) => Promise<number | null>;
  /** Starts a new process on the same port and storage. */
  restart: () => Promise<void>;
  /** Ends the server's PostgreSQL connections. `database` keeps its own. */
  dropDatabaseConnections: () => Promise<void>;
}

/** Starts `npm run start:server` as a child process on a free port and empty storage. */
export async function startServerProcess(extraEnvironment: Record<string, string> = {}): Promise<ServerProcess> {
  const storage = await createServerStorage();
  const applicationName = randomUUID();
  const logLines: string[] = [];
  const environment = {
    DATABASE_URL: storage.databaseUrl,
    RELEASE_DIRECTORY: storage.releaseDirectory,
    HOST: "127.0.0.1",
    LOG_LEVEL: "info",
    PGAPPNAME: applicationName,
    ...extraEnvironment,
  };
  let server = await spawnServer({ ...environment, PORT: "0" }, logLines);

  async function kill(signal: NodeJS.Signals = "SIGKILL"): Promise<number | null> {
    if (server.child.kill(signal)) {
      await once(server.child, "close");
    }
    return server.child.exitCode;
  }

  return {
    ...storage,
    url: server.url,
    logLines,
    kill,
    async restart() {
      await kill();
      server = await spawnServer({ ...environment, PORT: new URL(server.url).port }, logLines);
    },
    async dropDatabaseConnections() {
      await sql`
        SELECT pg_terminate_backend(pid, ${TERMINATION_TIMEOUT_MS})
        FROM pg_stat_activity WHERE application_name = ${applicationName}
      `.execute(storage.database);
    },
    async close() {
      await kill();
      await storage.close();
    },
  };
}

function spawnServer(
  environment: Record<string, string>,
  logLines: string[],
): Promise<{ child: ChildProcess; url: string }> {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  return new Promise((resolve, reject) => {
    child.once("exit", (exitCode) =>
      reject(new Error(`The server exited before listening: exitCode=${String(exitCode)}`)),
    );
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line);
      const url = LISTENING_MESSAGE.exec(line)?.[1];
      if (url !== undefined) {
        resolve({ child, url });
      }
    });
  });
}
