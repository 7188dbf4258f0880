import { hash } from "node:crypto";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { getClipPath, type Manifest, MANIFEST_PATH } from "@/core/api/manifest";
import { PACK_SCHEMA_VERSION } from "@/core/pack/pack-info";
import { computeAudioId } from "@/server/audio/convert-audio";
import type { PackContent } from "@/server/pack/write-pack-database";
import { writeAudioFiles } from "@/server/release/write-audio-files";
import type { TestDevice } from "./test-device";
import { buildTestPack } from "./test-pack";

type Fetch = (url: string, init?: RequestInit) => Promise<Response>;

interface TestAudio {
  clips: Buffer[];
  zipUrl: string;
  zipBytes: Buffer;
}

/** A test may change `manifest` and `filesByUrl`; later responses follow. */
interface TestRelease {
  manifest: Manifest;
  filesByUrl: Map<string, Buffer>;
  fetch: Fetch;
}

export const WIFI_LOGIN_PAGE = "\n<!doctype html><title>Sign in to the Wi-Fi</title>";

/** Builds the audio pack of `clips` as the server does. It needs real timers. */
export async function buildTestAudio(clips: Buffer[]): Promise<TestAudio> {
  const directory = await mkdtemp(path.join(tmpdir(), "cekuye-audio-"));
  const clipsById = new Map(clips.map((clip) => [computeAudioId(clip), clip]));
  const audioPack = await writeAudioFiles(directory, [...clipsById.keys()], async () => clipsById);
  if (audioPack === null) {
    throw new Error("buildTestAudio needs at least one clip");
  }
  const zipBytes = await readFile(path.join(directory, audioPack.url));
  await rm(directory, { recursive: true });
  return { clips, zipUrl: audioPack.url, zipBytes };
}

/** Makes the server of `device` answer with a release of `content`. */
export function publishRelease(device: TestDevice, content: Partial<PackContent>, audio?: TestAudio): TestRelease {
  const packBytes = buildTestPack(content);
  const version = content.version ?? 1;
  const manifest: Manifest = {
    version,
    schemaVersion: PACK_SCHEMA_VERSION,
    publishedAt: "2027-01-05",
    sizeBytes: packBytes.length,
    sha256: hash("sha256", packBytes),
    entryCount: content.entries?.length ?? 0,
    audioCount: audio?.clips.length ?? 0,
    url: `/content/${version}.db`,
    audioPack: audio ? { url: audio.zipUrl, sizeBytes: audio.zipBytes.length } : null,
  };
  const filesByUrl = new Map([[manifest.url, packBytes]]);
  if (audio) {
    filesByUrl.set(audio.zipUrl, audio.zipBytes);
    audio.clips.forEach((clip) => filesByUrl.set(getClipPath(computeAudioId(clip)), clip));
  }
  const fetch: Fetch = async (url, init) => {
    const urlPath = url.slice(device.serverUrl.length);
    return urlPath === MANIFEST_PATH ? Response.json(manifest) : createFileResponse(filesByUrl.get(urlPath), init);
  };
  device.fetch.mockImplementation(fetch);
  return { manifest, filesByUrl, fetch };
}

/** Answers like a static file server, honouring the Range header of `init`. */
export function createFileResponse(bytes: Buffer | undefined, init?: RequestInit): Response {
  if (bytes === undefined) {
    return new Response(null, { status: 404 });
  }
  const range = /(\d+)-(\d+)/.exec(new Headers(init?.headers).get("Range") ?? "");
  return range === null
    ? new Response(new Uint8Array(bytes))
    : new Response(new Uint8Array(bytes.subarray(Number(range[1]), Number(range[2]) + 1)), { status: 206 });
}

/** Never answers, and rejects when the request is aborted. */
export const fetchWithoutResponse: Fetch = (_url, init) =>
  new Promise((_resolve, reject) => init?.signal?.addEventListener("abort", () => reject(new Error("Aborted"))));
