import type { FastifyReply } from "fastify";
import noop from "lodash/noop";
import type { StartMessage } from "@/server/jobs/job-messages";
import { runJobProcess } from "@/server/jobs/run-job-process";

const XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

// Each export holds a whole table in memory, so a server process builds them one after another.
let previousExport: Promise<unknown> = Promise.resolve();

/** Builds a workbook in a job process and sends it as a download. `fileName` must be ASCII. */
export async function sendWorkbook(reply: FastifyReply, fileName: string, job: StartMessage): Promise<FastifyReply> {
  const controller = new AbortController();
  reply.raw.once("close", () => controller.abort());
  const currentExport = previousExport.then(() => runJobProcess(job, controller.signal));
  previousExport = currentExport.then(noop, noop);
  const workbook = await currentExport;
  return reply
    .type(XLSX_CONTENT_TYPE)
    .header("content-disposition", `attachment; filename="${fileName}"`)
    .send(workbook);
}
