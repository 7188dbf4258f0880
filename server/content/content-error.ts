/** Invalid content in a file under `content/`. Commands print its message without a stack trace. */
export class ContentError extends Error {
  constructor(filePath: string, cause: string) {
    super(`${filePath}: ${cause}`);
    this.name = "ContentError";
  }
}
