import type { Manifest } from "@/core/api/manifest";
import { PACK_SCHEMA_VERSION } from "@/core/pack/pack-info";
import { deleteFiles } from "@/src/lib/data/delete-files";
import { getPackPath, openPackFile, PACK_DIRECTORY } from "@/src/lib/data/pack-files";
import { replaceActivePack } from "@/src/lib/data/pack-store";
import { logError, logEvent } from "@/src/lib/log";
import type { Runtime } from "@/src/lib/runtime";
import type { FileService } from "@/src/lib/services/file-service";
import type { Services } from "@/src/lib/services/services";
import { downloadAndVerify } from "./download/download-and-verify";
import { DownloadError } from "./download/download-error";
import type { InstallOptions } from "./download/download-store";
import { getRemotePack } from "./download/remote-files";
import { isNewerRelease, refreshManifest } from "./latest-manifest";

const INSTALLED_AT_PATH = "install/installed-at.txt";

/** Installs the server's pack if it is newer than the active one. Termination at any step leaves a working pack. */
export async function installPack(runtime: Runtime, options: InstallOptions): Promise<void> {
  const manifest = await refreshManifest(runtime, options.signal);
  if (!isNewerRelease(manifest, runtime.packStore.getState().activePack?.info)) {
    return;
  }
  if (manifest.schemaVersion !== PACK_SCHEMA_VERSION) {
    throw new DownloadError("unsupported_schema", `Unsupported manifest: schemaVersion=${manifest.schemaVersion}`);
  }
  const file = getRemotePack(manifest);
  await downloadAndVerify(runtime.services, file, options, () => verifyPack(runtime.services, file.path, manifest));
  await activatePack(runtime, file.path, manifest.version);
}

/** Distinguishes a lost pack from a first run. */
export async function hasInstalledBefore(files: FileService): Promise<boolean> {
  return (await files.getFileSize(INSTALLED_AT_PATH)) > 0;
}

async function verifyPack(services: Services, path: string, manifest: Manifest): Promise<void> {
  const sha256 = await services.files.computeSha256(path);
  if (sha256 !== manifest.sha256) {
    throw new Error(`Pack checksum mismatch: expected=${manifest.sha256}, actual=${sha256}`);
  }
  const { database, info } = await openPackFile(services, path);
  await database.closeAsync();
  if (info.version !== manifest.version) {
    throw new Error(`Pack version mismatch: expected=${manifest.version}, actual=${info.version}`);
  }
}

async function activatePack({ services, packStore }: Runtime, verifiedPath: string, version: number): Promise<void> {
  const { files } = services;
  const packPath = getPackPath(version);
  await files.moveFile(verifiedPath, packPath);
  await replaceActivePack(packStore, await openPackFile(services, packPath));
  logEvent(`Pack installed: version=${version}`);

  // The pack is in use now, so these steps cannot fail the install.
  await deleteFiles(files, PACK_DIRECTORY, packPath).catch(logError);
  await files.writeBytes(INSTALLED_AT_PATH, new TextEncoder().encode(new Date().toISOString())).catch(logError);
}
