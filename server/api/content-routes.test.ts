import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import fastify from "fastify";
import { createMemoryStore } from "@/dev/stand-in/memory-store";
import { registerPublicApi } from "./public-api";

const MANIFEST = {
  version: 42,
  schemaVersion: 1,
  publishedAt: "2027-03-21",
  sizeBytes: 10,
  sha256: "ab".repeat(32),
  entryCount: 1,
  audioCount: 1,
  url: "/content/42.db",
  audioPack: { url: "/audio/pack-9f3c.zip", sizeBytes: 3 },
};

let releaseDirectory;
let server;

async function writeReleaseFile(relativePath, text) {
  const filePath = path.join(releaseDirectory, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, text);
}

beforeEach(async () => {
  releaseDirectory = await mkdtemp(path.join(tmpdir(), "cekuye-release-"));
  await writeReleaseFile("content/latest.json", JSON.stringify(MANIFEST));
  await writeReleaseFile("content/42.db", "0123456789");
  await writeReleaseFile("audio/pack-9f3c.zip", "zip");
  await writeReleaseFile("audio/ab12.mp3", "mp3");
  server = fastify();
  await server.register(registerPublicApi, {
    releaseDirectory,
    store: createMemoryStore(),
    measureDuration: jest.fn(),
  });
});

afterEach(async () => {
  await server.close();
  await rm(releaseDirectory, { recursive: true });
});

test("serves the manifest", async () => {
  expect((await server.inject("/content/latest.json")).json()).toEqual(MANIFEST);
});

test("resumes a pack download from a byte offset", async () => {
  const response = await server.inject({ url: "/content/42.db", headers: { range: "bytes=6-" } });

  expect(response).toMatchObject({ statusCode: 206, body: "6789", headers: { "content-range": "bytes 6-9/10" } });
});

test("serves a clip as MPEG audio", async () => {
  expect(await server.inject("/audio/ab12.mp3")).toMatchObject({
    body: "mp3",
    headers: { "content-type": "audio/mpeg" },
  });
});

test("serves the current audio zip as pack.zip", async () => {
  expect((await server.inject("/audio/pack.zip")).body).toBe("zip");
});

test.each(["/content/42.db", "/audio/pack-9f3c.zip"])("lets caches keep %s", async (url) => {
  expect((await server.inject(url)).headers["cache-control"]).toBe("public, max-age=31536000, immutable");
});

test.each(["/content/latest.json", "/audio/ab12.mp3", "/audio/pack.zip"])("makes caches revalidate %s", async (url) => {
  expect((await server.inject(url)).headers["cache-control"]).toBe("public, no-cache");
});

test.each(["/content/latest.json", "/audio/pack.zip"])("replies 404 for %s before the first release", async (url) => {
  await rm(path.join(releaseDirectory, "content/latest.json"));

  const response = await server.inject(url);

  expect([response.statusCode, response.json().code]).toEqual([404, "not_found"]);
});

test("serves an earlier pack", async () => {
  await writeReleaseFile("content/41.db", "01234");

  expect((await server.inject("/content/41.db")).body).toBe("01234");
});

test.each(["/content/43.db", "/audio/pack-77aa.zip"])("does not serve %s of a failed publish", async (url) => {
  await writeReleaseFile(url, "01234");

  expect((await server.inject(url)).statusCode).toBe(404);
});

test("does not serve a temporary file", async () => {
  await writeReleaseFile("content/43.db.tmp", "01234");

  expect((await server.inject("/content/43.db.tmp")).statusCode).toBe(404);
});

test.each(["/content/..%2f..%2f42.db", "/audio/..%5c..%5cab12.mp3", "/content/%2f42.db"])(
  "refuses %s as a path outside the release directory",
  async (url) => {
    const response = await server.inject(url);

    expect([response.statusCode, response.json().code]).toEqual([400, "invalid_path"]);
  },
);
