import type { Services } from "@/src/lib/services/services";
import { DownloadError } from "./download-error";
import { downloadInRanges } from "./download-in-ranges";
import type { InstallOptions } from "./download-store";
import type { RemoteFile } from "./remote-files";

/** Deletes the downloaded file when `verifyFile` rejects, so that a retry starts from the first byte. */
export async function downloadAndVerify(
  services: Services,
  file: RemoteFile,
  options: InstallOptions,
  verifyFile: () => Promise<unknown>,
): Promise<void> {
  await downloadInRanges(services, file, options);
  options.onProgress({ status: "installing" });
  try {
    await verifyFile();
  } catch (cause) {
    await services.files.deleteFile(file.path);
    throw new DownloadError("corrupt", `Verification failed: url=${file.url}, cause=${String(cause)}`, { cause });
  }
}
