import { checkOnline } from "@/src/lib/network";
import { ConnectionError } from "@/src/lib/server-request";
import { type FileService, HttpStatusError } from "@/src/lib/services/file-service";
import { DownloadError, RESERVED_BYTES } from "./download-error";

export type FailureCause = DownloadError["code"] | ConnectionError["code"] | "offline" | "unknown";

/** Native errors carry no portable code, so a full disk and a lost network are read from the state of the device. */
export async function getFailureCause(files: FileService, error: unknown): Promise<FailureCause> {
  if (error instanceof DownloadError) {
    return error.code;
  }
  if (error instanceof HttpStatusError) {
    return "server_error";
  }
  if (error instanceof ConnectionError && !(await checkOnline())) {
    return "offline";
  }
  if ((await files.getAvailableBytes()) < RESERVED_BYTES) {
    return "disk_full";
  }
  return error instanceof ConnectionError ? error.code : "unknown";
}
