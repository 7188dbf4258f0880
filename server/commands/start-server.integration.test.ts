import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { setTimeout } from "node:timers/promises";
import { sql } from "kysely";
import { startServerProcess } from "@/dev/testing/server-process";
import { createServerStorage } from "@/dev/testing/server-storage";
import { createContribution, submitContribution } from "@/dev/testing/test-contributions";

describe("a running server", () => {
  let server;

  beforeEach(async () => {
    server = await startServerProcess();
  });

  afterEach(() => server.close());

  async function waitForLogText(text) {
    while (!server.logLines.some((line) => line.includes(text))) {
      await setTimeout(10);
    }
  }

  test("finishes an open request before it exits on SIGTERM", async () => {
    const upload = request(`${server.url}/contributions`, {
      method: "POST",
      headers: { "content-type": "application/json" },
    });
    upload.flushHeaders();
    await waitForLogText("incoming request");

    const exitCode = server.kill("SIGTERM");
    await waitForLogText("Shutting down");
    const [response] = await once(upload.end(JSON.stringify(createContribution())), "response");

    expect([response.statusCode, await exitCode]).toEqual([200, 0]);
  });

  test("answers again after losing its database connections", async () => {
    await submitContribution(server.url, createContribution());

    await server.dropDatabaseConnections();

    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  });

  test("logs no address, id or message text, even for a failed query", async () => {
    const contribution = createContribution({ kind: "contact", message: "Telefonum 0555" });
    await sql`ALTER TABLE contribution ADD CONSTRAINT refuse_all CHECK (false)`.execute(server.database);

    await expect(submitContribution(server.url, contribution)).rejects.toThrow("status=500");
    await fetch(`${server.url}/contributions/${contribution.id}`);
    await server.kill("SIGTERM");

    const log = server.logLines.filter((line) => !line.includes("Server listening")).join("\n");
    expect(log).toContain("refuse_all");
    for (const privateText of ["127.0.0.1", contribution.id, contribution.deviceId, contribution.message]) {
      expect(log).not.toContain(privateText);
    }
  });
});

describe("a missing prerequisite", () => {
  let storage;

  beforeAll(async () => {
    storage = await createServerStorage();
  });

  afterAll(() => storage.close());

  function runServerWith(environment) {
    const { status, stderr } = spawnSync(process.execPath, ["--import", "tsx", "server/commands/start-server.ts"], {
      encoding: "utf8",
      env: {
        ...process.env,
        DATABASE_URL: storage.databaseUrl,
        RELEASE_DIRECTORY: storage.releaseDirectory,
        PORT: "0",
        ...environment,
      },
    });
    return [status, stderr];
  }

  test("is named in one sentence when it is ffmpeg", () => {
    expect(runServerWith({ PATH: storage.releaseDirectory })).toEqual([
      1,
      "ffmpeg is required but was not found on PATH.\n",
    ]);
  });

  test("is named in one sentence when it is the database", () => {
    // The release directory holds no PostgreSQL socket.
    const result = runServerWith({ DATABASE_URL: `postgres:///cekuye?host=${storage.releaseDirectory}` });

    expect(result).toEqual([1, expect.stringMatching(/^PostgreSQL is not reachable at DATABASE_URL .*\n$/)]);
  });
});
