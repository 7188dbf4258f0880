/** Thrown by a route whose URL names a record that does not exist. */
export class PageNotFoundError extends Error {
  readonly statusCode = 404;
}
