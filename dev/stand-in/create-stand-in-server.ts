import { readFile } from "node:fs/promises";
import path from "node:path";
import cors from "@fastify/cors";
import fastify, { type FastifyInstance } from "fastify";
import { RECORDING_LIMITS } from "@/core/api/contribution";
import { registerPublicApi } from "@/server/api/public-api";
import { sendErrorReply } from "@/server/api/send-error-reply";
import { createMemoryStore } from "./memory-store";
import { registerSwitches } from "./switches";

interface StandInOptions {
  releaseDirectory: string;
  /** Writes a newer release into `releaseDirectory`. */
  publishUpdate: () => Promise<void>;
}

/** Returns the production routes over an in-memory store, with controls under `/dev`. It is not yet listening. */
export async function createStandInServer({
  releaseDirectory,
  publishUpdate,
}: StandInOptions): Promise<FastifyInstance> {
  const server = fastify({ forceCloseConnections: true, frameworkErrors: sendErrorReply });

  await server.register(cors, {
    methods: ["GET", "HEAD", "POST", "PUT"],
    exposedHeaders: ["Retry-After", "Accept-Ranges", "Content-Range"],
  });
  // Different release directories are served at one address, each with its own `/content/1.db`.
  server.addHook("onSend", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });

  registerSwitches(server);
  server.get("/dev", async (_request, reply) =>
    reply.type("text/html; charset=utf-8").send(await readFile(path.join(__dirname, "control-page.html"))),
  );
  server.post("/dev/publish", async (_request, reply) => {
    await publishUpdate();
    return reply.code(204).send();
  });

  await server.register(registerPublicApi, {
    releaseDirectory,
    store: createMemoryStore(),
    // Decoding needs ffmpeg, so the stand-in checks only a recording's size and container signature.
    measureDuration: async () => RECORDING_LIMITS.minDurationMs,
  });
  return server;
}
