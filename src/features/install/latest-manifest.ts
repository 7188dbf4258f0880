import { z } from "zod";
import { type Manifest, MANIFEST_PATH, manifestSchema } from "@/core/api/manifest";
import type { PackInfo } from "@/core/pack/pack-info";
import { parseJson } from "@/src/lib/parse-json";
import type { Runtime } from "@/src/lib/runtime";
import { requestServer } from "@/src/lib/server-request";
import { type FileService, HttpStatusError } from "@/src/lib/services/file-service";
import type { Services } from "@/src/lib/services/services";
import { DownloadError } from "./download/download-error";
import { invalidateStorageQueries } from "./get-storage-bytes";

const LAST_CHECK_PATH = "install/last-check.json";

const manifestCheckSchema = z.object({ checkedAt: z.iso.datetime(), manifest: manifestSchema });

type ManifestCheck = z.infer<typeof manifestCheckSchema>;

/** Fetches the manifest and stores it, so that a finding of the background task survives until the next launch. */
export async function refreshManifest(runtime: Runtime, signal?: AbortSignal): Promise<Manifest> {
  const manifest = await fetchManifest(runtime.services, signal);
  const check: ManifestCheck = { checkedAt: new Date().toISOString(), manifest };
  await runtime.services.files.writeBytes(LAST_CHECK_PATH, new TextEncoder().encode(JSON.stringify(check)));
  await invalidateStorageQueries(runtime);
  return manifest;
}

/** Returns the result of the last successful `refreshManifest`, or null when none is readable. */
export async function readLastCheck(files: FileService): Promise<ManifestCheck | null> {
  if ((await files.getFileSize(LAST_CHECK_PATH)) === 0) {
    return null;
  }
  const text = new TextDecoder().decode(await files.readBytes(LAST_CHECK_PATH));
  return manifestCheckSchema.safeParse(parseJson(text)).data ?? null;
}

export function isNewerRelease(manifest: Manifest, installedPack: PackInfo | null | undefined): boolean {
  return manifest.version > (installedPack?.version ?? 0);
}

async function fetchManifest(services: Services, signal?: AbortSignal): Promise<Manifest> {
  const { status, body } = await requestServer(services, MANIFEST_PATH, { signal });
  if (status !== 200) {
    throw new HttpStatusError(MANIFEST_PATH, status);
  }
  if (body === undefined) {
    throw new DownloadError("captive_portal", `The response is not JSON: path=${MANIFEST_PATH}`);
  }
  const result = manifestSchema.safeParse(body);
  if (!result.success) {
    throw new DownloadError("server_error", `Invalid manifest: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}
