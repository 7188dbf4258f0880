import { z } from "zod";
import { OperatorError } from "./operator-error";

export interface Configuration {
  databaseUrl: string;
  releaseDirectory: string;
  host: string;
  port: number;
  /** Addresses or CIDR ranges whose `X-Forwarded-*` headers are trusted. */
  trustedProxies: string[];
  rateLimitPerMinute: number;
  logLevel: string;
}

type Environment = Record<string, string | undefined>;

const PORT_RANGE = "must be an integer from 0 to 65535";

const databaseSchema = z.object({
  DATABASE_URL: z
    .string("must be set to a PostgreSQL address, such as postgres://user:password@localhost/cekuye")
    .regex(/^postgres(ql)?:\/\//),
});

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "must be a comma-separated list of IP addresses or CIDR ranges",
);

const serverSchema = databaseSchema.extend({
  RELEASE_DIRECTORY: z.string("must be set to the directory that holds the published releases").min(1),
  HOST: z.string("must be a host name or an IP address").min(1).default("127.0.0.1"),
  PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxySchema))
    .default([]),
  // A mobile carrier puts thousands of phones behind one address.
  RATE_LIMIT_PER_MINUTE: z.coerce.number("must be a positive number").min(1).default(3000),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"], "must be silent, error, warn or info").default("info"),
});

export function readConfiguration(environment: Environment): Configuration {
  const variables = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    releaseDirectory: variables.RELEASE_DIRECTORY,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
  };
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

function parseEnvironment<Variables>(schema: z.ZodType<Variables>, environment: Environment): Variables {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new OperatorError(
      result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join("\n"),
    );
  }
  return result.data;
}
