import type { FastifyInstance } from "fastify";
import type { AdminOptions } from "./admin-options";

/** Registers the sections of the sidebar. `admin` already requires a session and checks CSRF tokens. */
export function registerSectionRoutes(admin: FastifyInstance, options: AdminOptions): void {}
