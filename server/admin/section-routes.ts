import type { FastifyInstance } from "fastify";
import type { AdminOptions } from "./admin-options";
import { registerCalendarRoutes } from "./calendar/calendar-routes";
import { registerEntryActionRoutes } from "./entries/entry-action-routes";
import { registerEntryRoutes } from "./entries/entry-routes";
import { registerGuideRoutes } from "./guide/guide-routes";
import { registerPasswordRoutes } from "./password/password-routes";
import { registerReleaseRoutes } from "./releases/release-routes";
import { registerReviewRoutes } from "./review/review-routes";
import { registerTransferRoutes } from "./transfer/transfer-routes";

/** Registers the sections of the sidebar. `admin` already requires a session and checks CSRF tokens. */
export function registerSectionRoutes(admin: FastifyInstance, options: AdminOptions): void {
  registerReviewRoutes(admin, options);
  registerEntryRoutes(admin, options);
  registerEntryActionRoutes(admin, options);
  registerGuideRoutes(admin, options);
  registerCalendarRoutes(admin, options);
  registerTransferRoutes(admin, options);
  registerReleaseRoutes(admin, options);
  registerPasswordRoutes(admin, options);
}
