import path from "node:path";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import type { AdminOptions } from "@/server/admin/admin-options";
import { ADMIN_PATHS, buildUrl } from "@/server/admin/admin-paths";
import { pageNumberSchema } from "@/server/admin/components/pagination";
import { redirectWithNotice } from "@/server/admin/notice-cookie";
import { sendPage } from "@/server/admin/send-page";
import { CHANGE_TYPES } from "@/server/dictionary/dictionary-types";
import { countChangesByType, listUnpublishedChanges } from "@/server/dictionary/unpublished-changes";
import { createJobStarter } from "@/server/jobs/job-starter";
import { findJobState } from "@/server/jobs/job-store";
import { listReleases } from "@/server/release/release-store";
import { RELEASE_MESSAGES } from "./release-messages";
import { ReleasesPage } from "./releases-page";

const PUBLISH_JOB_KEY = "publish";

const querySchema = z.object({
  type: z.enum(CHANGE_TYPES).optional(),
  page: pageNumberSchema,
  started: z.stringbool().default(false),
});

export function registerReleaseRoutes(admin: FastifyInstance, options: AdminOptions): void {
  const { database } = options;
  // The job process has another working directory.
  const releaseDirectory = path.resolve(options.releaseDirectory);
  const startJob = createJobStarter(admin, options);

  admin.get(ADMIN_PATHS.releases, async (request, reply) => {
    const { type, page, started } = querySchema.parse(request.query);
    const job = await findJobState(database, PUBLISH_JOB_KEY);
    const isRunning = job?.status === "running";
    const changeList = {
      changes: isRunning ? [] : await listUnpublishedChanges(database, type, page),
      counts: await countChangesByType(database),
      selectedType: type,
      pageNumber: page,
    };
    if (isRunning) {
      reply.header("refresh", 1);
    }
    const releases = await listReleases(database);
    return sendPage(
      reply,
      <ReleasesPage changeList={changeList} releases={releases} job={job} isAwaitingJob={started} />,
    );
  });

  admin.post(ADMIN_PATHS.releases, async ({ editorName, language }, reply) => {
    const progressUrl = buildUrl(ADMIN_PATHS.releases, { started: "true" });
    const hasStarted = await startJob(PUBLISH_JOB_KEY, { type: "publish", releaseDirectory, editorName });
    return hasStarted
      ? reply.redirect(progressUrl, 303)
      : redirectWithNotice(reply, progressUrl, RELEASE_MESSAGES[language].alreadyRunning, "warning");
  });
}
