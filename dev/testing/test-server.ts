import { type ParsedUrlQueryInput, stringify } from "node:querystring";
import type { FastifyInstance, LightMyRequestResponse } from "fastify";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { SESSION_COOKIE_NAME } from "@/server/admin/sign-in/session-guard";
import { readConfiguration } from "@/server/configuration";
import { createServer } from "@/server/create-server";
import { createServerStorage, type ServerStorage } from "./server-storage";
import { createTestSession } from "./test-session";

interface BackOfficeClient {
  cookies: Record<string, string>;
  getPage: (url: string) => Promise<LightMyRequestResponse>;
  /** Posts `fields` with a valid CSRF token; a `FormData` is sent as multipart. */
  postForm: (url: string, fields?: ParsedUrlQueryInput | FormData) => Promise<LightMyRequestResponse>;
}

interface TestServer extends ServerStorage, BackOfficeClient {
  server: FastifyInstance;
}

/** Gives each test of the enclosing scope a production server on empty storage, with `TEST_LOGIN` signed in. */
export function setUpTestServer(environment: Record<string, string> = {}): TestServer {
  const context = {} as TestServer;
  beforeEach(async () => {
    const storage = await createServerStorage();
    const server = createTestServer(storage, environment);
    const client = await createBackOfficeClient(server, await createTestSession(storage.database));
    Object.assign(context, storage, client, { server });
  });
  afterEach(async () => {
    await context.server.close();
    await context.close();
  });
  return context;
}

export function createTestServer(storage: ServerStorage, environment: Record<string, string> = {}): FastifyInstance {
  const configuration = readConfiguration({
    DATABASE_URL: storage.databaseUrl,
    RELEASE_DIRECTORY: storage.releaseDirectory,
    LOG_LEVEL: "error",
    ...environment,
  });
  return createServer(configuration, storage.database);
}

/** Returns a client with a CSRF cookie and token. It is signed out unless `sessionToken` is given. */
export async function createBackOfficeClient(
  server: FastifyInstance,
  sessionToken?: string,
): Promise<BackOfficeClient> {
  const signInPage = await server.inject(ADMIN_PATHS.signIn);
  const csrfField = { _csrf: /name="_csrf" value="([^"]+)"/.exec(signInPage.body)?.[1] ?? "" };
  const cookies = Object.fromEntries(signInPage.cookies.map(({ name, value }) => [name, value]));
  if (sessionToken !== undefined) {
    cookies[SESSION_COOKIE_NAME] = sessionToken;
  }
  return {
    cookies,
    getPage: (url) => server.inject({ url, cookies }),
    postForm(url, fields = {}) {
      if (fields instanceof FormData) {
        return server.inject({ method: "POST", url, cookies, query: csrfField, body: fields });
      }
      const headers = { "content-type": "application/x-www-form-urlencoded" };
      return server.inject({ method: "POST", url, cookies, headers, body: stringify({ ...csrfField, ...fields }) });
    },
  };
}
