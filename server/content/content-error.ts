import { OperatorError } from "@/server/operator-error";

/** Invalid content in a file under `content/`. */
export class ContentError extends OperatorError {
  constructor(filePath: string, cause: string) {
    super(`${filePath}: ${cause}`);
    this.name = "ContentError";
  }
}
