import type { FastifyReply } from "fastify";
import { limitFunction } from "p-limit";
import type { StartMessage } from "@/server/jobs/job-messages";
import { runJobProcess } from "@/server/jobs/run-job-process";

const XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

// Each export holds a whole table in memory, so a server process builds them one after another.
const runExport = limitFunction(runJobProcess, { concurrency: 1 });

/** Builds a workbook in a job process and sends it as a download. `fileName` must be ASCII. */
export async function sendWorkbook(reply: FastifyReply, fileName: string, job: StartMessage): Promise<FastifyReply> {
  const controller = new AbortController();
  reply.raw.once("close", () => controller.abort());
  const workbook = await runExport(job, controller.signal);
  return reply
    .type(XLSX_CONTENT_TYPE)
    .header("content-disposition", `attachment; filename="${fileName}"`)
    .send(workbook);
}
