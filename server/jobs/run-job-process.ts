import { fork } from "node:child_process";
import path from "node:path";
import type { JobMessage, StartMessage } from "./job-messages";
import type { JobFailure, ProgressReporter } from "./job-state";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");

export class JobError extends Error {
  readonly failure: JobFailure;

  constructor(failure: JobFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

/** Runs a job in a child process, so that its CPU time and memory are not the server's. Rejects with a `JobError`. */
export function runJobProcess(
  startMessage: StartMessage,
  signal: AbortSignal,
  onProgress?: ProgressReporter,
): Promise<Buffer | null> {
  const child = fork(path.join(__dirname, "job-process.ts"), {
    cwd: PROJECT_DIRECTORY,
    execArgv: ["--import", "tsx"],
    serialization: "advanced",
    signal,
  });
  return new Promise((resolve, reject) => {
    child.on("message", (message: JobMessage) => {
      if (message.type === "progress") {
        onProgress?.(message.progress);
        return;
      }
      child.kill();
      if (message.type === "success") {
        resolve(message.file);
      } else {
        reject(new JobError(message.failure, message.description));
      }
    });
    child.on("error", (error) => reject(new JobError({ code: "interrupted" }, error.message)));
    child.on("exit", (exitCode, exitSignal) => {
      const message = `The job process ended early: exitCode=${String(exitCode)}, signal=${String(exitSignal)}`;
      reject(new JobError({ code: "interrupted" }, message));
    });
    child.send(startMessage);
  });
}
