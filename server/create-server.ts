import { availableParallelism } from "node:os";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import fastify, { type FastifyInstance } from "fastify";
import { limitFunction } from "p-limit";
import { registerBackOffice } from "./admin/back-office";
import { registerPublicApi } from "./api/public-api";
import { sendErrorReply } from "./api/send-error-reply";
import { measureDuration } from "./audio/measure-duration";
import type { Configuration } from "./configuration";
import { createPostgresStore } from "./contributions/postgres-store";
import type { Database } from "./database/database";
import { LOG_SERIALIZERS } from "./log-serializers";

/** Long enough for an editor to upload a zip of recordings over a slow connection. */
const REQUEST_TIMEOUT_MS = 60 * 60 * 1000;
const IDLE_CONNECTION_TIMEOUT_MS = 2 * 60 * 1000;

/** Returns the production server, not yet listening. The caller migrates and closes `database`. */
export function createServer(configuration: Configuration, database: Database): FastifyInstance {
  const { databaseUrl, releaseDirectory } = configuration;
  const server = fastify({
    logger: { level: configuration.logLevel, serializers: LOG_SERIALIZERS },
    trustProxy: configuration.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    frameworkErrors: sendErrorReply,
  });

  server.register(helmet, {
    contentSecurityPolicy: { directives: { styleSrc: ["'self'"], fontSrc: ["'self'"], upgradeInsecureRequests: null } },
    crossOriginResourcePolicy: { policy: "same-site" },
  });
  server.register(rateLimit, { max: configuration.rateLimitPerMinute, timeWindow: "1 minute" });
  server.register(registerPublicApi, {
    releaseDirectory,
    store: createPostgresStore(database, releaseDirectory),
    measureDuration: limitFunction(measureDuration, { concurrency: availableParallelism() }),
  });
  server.register(registerBackOffice, { database, databaseUrl, releaseDirectory });
  return server;
}
