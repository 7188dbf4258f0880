import compact from "lodash/compact";
import debounce from "lodash/debounce";
import { ConnectionError } from "@/src/lib/server-request";
import { type FileDownloadOptions, HttpStatusError } from "@/src/lib/services/file-service";
import type { Services } from "@/src/lib/services/services";

// Limits the time between two reads instead of the whole download, so that a slow connection can finish.
const STALL_TIMEOUT_MS = 15_000;

/** Writes one response of our server to `path`. Rejects with `HttpStatusError` or `ConnectionError`. */
export async function downloadServerFile(
  { files, serverUrl }: Services,
  url: string,
  path: string,
  { headers, signal, onProgress }: FileDownloadOptions = {},
): Promise<void> {
  const stallController = new AbortController();
  const restartStallTimer = debounce(() => stallController.abort(), STALL_TIMEOUT_MS);
  restartStallTimer();
  try {
    await files.downloadFile(serverUrl + url, path, {
      headers,
      signal: AbortSignal.any(compact([signal, stallController.signal])),
      onProgress(receivedBytes) {
        restartStallTimer();
        onProgress?.(receivedBytes);
      },
    });
  } catch (cause) {
    if (cause instanceof HttpStatusError) {
      throw cause;
    }
    const code = stallController.signal.aborted ? "timeout" : "unreachable";
    throw new ConnectionError(code, `Download failed: url=${url}, code=${code}, cause=${String(cause)}`, { cause });
  } finally {
    restartStallTimer.cancel();
  }
}
