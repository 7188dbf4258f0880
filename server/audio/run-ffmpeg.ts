import { execFile } from "node:child_process";
import { CodedError } from "@/core/coded-error";

const COMMON_ARGUMENTS = ["-nostdin", "-hide_banner", "-loglevel", "error"];
const TIMEOUT_MS = 30_000;
const MAX_OUTPUT_SIZE_BYTES = 16 * 1024 * 1024;
/** The exit code of ffmpeg after it handles SIGINT or SIGTERM. */
const SIGNAL_EXIT_CODE = 255;

/** `invalid_input` is a fault of the input file; the other codes are faults of the machine. */
export class FfmpegError extends CodedError<"not_installed" | "invalid_input" | "interrupted"> {}

/** Runs the system's ffmpeg and resolves to its standard output. Rejects with an `FfmpegError`. */
export function runFfmpeg(ffmpegArguments: string[]): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    execFile(
      "ffmpeg",
      [...COMMON_ARGUMENTS, ...ffmpegArguments],
      { encoding: "buffer", timeout: TIMEOUT_MS, killSignal: "SIGKILL", maxBuffer: MAX_OUTPUT_SIZE_BYTES },
      (error, stdout, stderr) => {
        if (error === null) {
          resolve(stdout);
        } else {
          reject(createFfmpegError(error.code, stderr.toString().trim()));
        }
      },
    );
  });
}

/** `exitCode` is a system error name when the process did not start, and absent when a signal ended it. */
function createFfmpegError(exitCode: string | number | null | undefined, stderr: string): FfmpegError {
  if (exitCode === "ENOENT") {
    return new FfmpegError("not_installed", "ffmpeg is required but was not found on PATH.");
  }
  const isInputFault = typeof exitCode === "number" && exitCode !== SIGNAL_EXIT_CODE;
  return new FfmpegError(
    isInputFault ? "invalid_input" : "interrupted",
    `ffmpeg failed: exitCode=${String(exitCode)}, stderr=${stderr}`,
  );
}
