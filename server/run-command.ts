import { CodedError } from "@/core/coded-error";
import { ConfigurationError } from "./configuration";

/** Runs `command`. An error that the operator can correct is printed without a stack trace. */
export function runCommand(command: () => Promise<unknown>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof ConfigurationError || error instanceof CodedError ? error.message : error);
    process.exit(1);
  });
}
