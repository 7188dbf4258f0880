import type { FastifyError, FastifyRequest } from "fastify";

/** Allow lists that keep client addresses, device ids and contributed text out of the log. */
export const LOG_SERIALIZERS = {
  // A URL can hold a contribution id, a search query or a CSRF token; its route pattern cannot.
  req: (request: FastifyRequest): { method: string; route: string | undefined } => ({
    method: request.method,
    route: request.routeOptions.url,
  }),
  // The other properties of a PostgreSQL error, such as `detail`, quote the row.
  err: ({ name, code, message, stack = "" }: FastifyError): Record<"type" | "code" | "message" | "stack", string> => ({
    type: name,
    code,
    message,
    stack,
  }),
};
