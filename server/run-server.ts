import { access, constants, mkdir } from "node:fs/promises";
import closeWithGrace from "close-with-grace";
import { runFfmpeg } from "./audio/run-ffmpeg";
import type { Configuration } from "./configuration";
import { createServer } from "./create-server";
import { OperatorError } from "./operator-error";
import type { Database } from "./database/database";

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Listens and resolves to the server's URL. On SIGINT or SIGTERM, finishes open requests and closes `database`. */
export async function runServer(configuration: Configuration, database: Database): Promise<string> {
  await runFfmpeg(["-version"]);
  await prepareReleaseDirectory(configuration.releaseDirectory);

  const { host, port } = configuration;
  const server = createServer(configuration, database);
  // A request that ends during shutdown would otherwise leave its keep-alive connection open until the timeout.
  server.addHook("onResponse", async () => {
    if (!server.server.listening) {
      server.server.closeIdleConnections();
    }
  });
  await server.ready();
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    server.log[err === undefined ? "info" : "error"]({ err, signal }, "Shutting down");
    await server.close();
    await database.destroy();
  });
  try {
    return await server.listen({ host, port });
  } catch (error) {
    throw new OperatorError(`The server cannot listen on HOST=${host}, PORT=${port} (${String(error)}).`);
  }
}

async function prepareReleaseDirectory(releaseDirectory: string): Promise<void> {
  try {
    await mkdir(releaseDirectory, { recursive: true });
    await access(releaseDirectory, constants.W_OK);
  } catch (error) {
    throw new OperatorError(`RELEASE_DIRECTORY must be a writable directory (${String(error)}).`);
  }
}
