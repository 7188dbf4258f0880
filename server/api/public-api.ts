import type { FastifyInstance } from "fastify";
import { ApiError } from "./api-error";
import { type ContentRouteOptions, registerContentRoutes } from "./content-routes";
import { type ContributionRouteOptions, registerContributionRoutes } from "./contribution-routes";
import { sendErrorReply } from "./send-error-reply";

/** A Fastify plugin with every route that the app calls. Production and the stand-in differ only in `options`. */
export async function registerPublicApi(
  server: FastifyInstance,
  options: ContentRouteOptions & ContributionRouteOptions,
): Promise<void> {
  server.setErrorHandler(sendErrorReply);
  server.setNotFoundHandler((request, reply) => {
    sendErrorReply(new ApiError("not_found", "No resource exists at this path"), request, reply);
  });

  await server.register(registerContentRoutes, options);
  await server.register(registerContributionRoutes, options);

  server.get("/health", async (request, reply) => {
    reply.header("cache-control", "no-store");
    try {
      await options.store.checkHealth();
      return { status: "ok" };
    } catch (error) {
      request.log.error({ err: error }, "Health check failed");
      return reply.code(503).send({ status: "unavailable" });
    }
  });
}
