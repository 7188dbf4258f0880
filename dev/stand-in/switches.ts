import { setTimeout } from "node:timers/promises";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { ApiError } from "@/server/api/api-error";
import { sendErrorReply } from "@/server/api/send-error-reply";

const RETRY_AFTER_SECONDS = 60;

const switchesSchema = z.strictObject({
  delayMs: z.int32().nonnegative(),
  failureStatus: z.literal([500, 429]).nullable(),
});

/** Adds `/dev/switches`, whose values delay or fail every route outside `/dev`. */
export function registerSwitches(server: FastifyInstance): void {
  const switches: z.output<typeof switchesSchema> = { delayMs: 0, failureStatus: null };

  server.get("/dev/switches", async () => switches);
  server.put("/dev/switches", { errorHandler: sendErrorReply }, async (request) =>
    Object.assign(switches, switchesSchema.partial().parse(request.body)),
  );

  server.addHook("onRequest", async (request, reply) => {
    if (request.url.startsWith("/dev")) {
      return;
    }
    if (switches.delayMs > 0) {
      await setTimeout(switches.delayMs);
    }
    if (switches.failureStatus === 500) {
      throw new ApiError("server_error", "The stand-in's failureStatus switch is 500");
    }
    if (switches.failureStatus === 429) {
      reply.header("retry-after", RETRY_AFTER_SECONDS);
      throw new ApiError("rate_limited", "The stand-in's failureStatus switch is 429");
    }
  });
}
