import { deleteFiles } from "@/src/lib/data/delete-files";
import { ConnectionError } from "@/src/lib/server-request";
import type { FileDownloadOptions, FileService } from "@/src/lib/services/file-service";
import type { Services } from "@/src/lib/services/services";
import { DownloadError, RESERVED_BYTES } from "./download-error";
import { downloadServerFile } from "./download-server-file";
import type { InstallOptions } from "./download-store";
import type { RemoteFile } from "./remote-files";

// An interruption loses at most one range, and appending one is the longest that a download blocks the screen.
const RANGE_BYTES = 2_000_000;
const HTML_PREFIX_BYTES = 64;

/**
 * Downloads `file`, continuing from the bytes that are already at its path. The system's resume data is not used,
 * because it does not survive an error or a restart.
 */
export async function downloadInRanges(
  services: Services,
  file: RemoteFile,
  { signal, onProgress }: InstallOptions,
): Promise<void> {
  function reportProgress(receivedBytes: number): void {
    onProgress({
      status: "downloading",
      receivedBytes: Math.min(receivedBytes, file.sizeBytes),
      totalBytes: file.sizeBytes,
    });
  }

  const { files } = services;
  await deleteFiles(files, file.directory, file.path);
  let offset = await files.getFileSize(file.path);
  while (offset < file.sizeBytes) {
    await checkAvailableSpace(files, file.sizeBytes - offset);
    const length = Math.min(RANGE_BYTES, file.sizeBytes - offset);
    reportProgress(offset);
    await downloadRange(services, file, {
      headers: { Range: `bytes=${offset}-${offset + length - 1}` },
      signal,
      onProgress: (rangeBytes) => reportProgress(offset + rangeBytes),
    });
    await appendRange(files, file, length);
    offset = await files.getFileSize(file.path);
  }
}

async function checkAvailableSpace(files: FileService, requiredBytes: number): Promise<void> {
  const availableBytes = await files.getAvailableBytes();
  if (availableBytes < requiredBytes + RESERVED_BYTES) {
    throw new DownloadError("disk_full", `Not enough space: required=${requiredBytes}, available=${availableBytes}`);
  }
}

/** Makes two attempts, because the system drops connections when it suspends the app or changes networks. */
async function downloadRange(services: Services, file: RemoteFile, options: FileDownloadOptions): Promise<void> {
  try {
    await downloadServerFile(services, file.url, getRangePath(file), options);
  } catch (error) {
    if (!(error instanceof ConnectionError) || options.signal?.aborted) {
      throw error;
    }
    await downloadServerFile(services, file.url, getRangePath(file), options);
  }
}

async function appendRange(files: FileService, file: RemoteFile, expectedBytes: number): Promise<void> {
  const rangePath = getRangePath(file);
  const actualBytes = await files.getFileSize(rangePath);
  try {
    if (actualBytes === file.sizeBytes) {
      // The file fits in one range, or a server or proxy ignored the Range header.
      await files.moveFile(rangePath, file.path);
    } else if (actualBytes === expectedBytes) {
      await files.appendBytes(file.path, await files.readBytes(rangePath));
    } else {
      const prefix = await files.readBytes(rangePath, { offset: 0, length: HTML_PREFIX_BYTES });
      const code = /^\s*</.test(String.fromCharCode(...prefix)) ? "captive_portal" : "corrupt";
      throw new DownloadError(
        code,
        `Range size mismatch: url=${file.url}, expected=${expectedBytes}, actual=${actualBytes}`,
      );
    }
  } finally {
    await files.deleteFile(rangePath);
  }
}

function getRangePath(file: RemoteFile): string {
  return `${file.directory}/range`;
}
