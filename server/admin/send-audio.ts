import type { FastifyReply } from "fastify";
import parseRange from "range-parser";

/** Sends audio that is stored in the database. Safari plays it only from a server that answers Range requests. */
export function sendAudio(reply: FastifyReply, bytes: Buffer, mediaType: string): FastifyReply {
  const ranges = parseRange(bytes.length, reply.request.headers.range ?? "");
  const range = typeof ranges === "number" ? undefined : ranges[0];
  reply.type(mediaType).header("accept-ranges", "bytes");
  if (range === undefined) {
    return reply.send(bytes);
  }
  return reply
    .code(206)
    .header("content-range", `bytes ${range.start}-${range.end}/${bytes.length}`)
    .send(bytes.subarray(range.start, range.end + 1));
}
