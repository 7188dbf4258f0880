import { CodedError } from "@/core/coded-error";
import { OperatorError } from "./operator-error";

/** Runs `command`. An error that the operator can correct is printed without a stack trace. */
export function runCommand(command: () => Promise<unknown>, failureMessage?: string): void {
  command().catch((error: unknown) => {
    console.error(isCorrectableError(error) ? error.message : error);
    if (failureMessage !== undefined) {
      console.error(failureMessage);
    }
    process.exit(1);
  });
}

/** Includes system errors such as EACCES and ENOSPC, whose message names the cause. */
function isCorrectableError(error: unknown): error is Error {
  return (
    error instanceof OperatorError || error instanceof CodedError || (error instanceof Error && "syscall" in error)
  );
}
