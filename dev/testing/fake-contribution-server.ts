import remove from "lodash/remove";
import {
  type Contribution,
  CONTRIBUTION_PART_NAME,
  CONTRIBUTIONS_PATH,
  contributionSchema,
  DELETION_PATH,
  deletionRequestSchema,
  RECORDING_PART_NAME,
  type ReviewStatus,
} from "@/core/api/contribution";
import type { Services } from "@/src/lib/services/services";
import type { TestDevice } from "./test-device";

type Upload = Contribution & { recordingText: string | null };

interface FakeContributionServer {
  /** Every upload that was received and not deleted, including repeated ones. */
  uploads: Upload[];
  /** The reply to every status request. */
  reviewStatus: ReviewStatus;
  handleRequest: Services["fetch"];
}

/** Answers the contribution requests of `device` in memory, since a real server cannot run under fake timers. */
export function connectContributionServer(device: TestDevice): FakeContributionServer {
  const server: FakeContributionServer = {
    uploads: [],
    reviewStatus: "sent",
    async handleRequest(url, init) {
      if (url.endsWith(CONTRIBUTIONS_PATH)) {
        const upload = await parseUpload(init?.body);
        server.uploads.push(upload);
        return createJsonResponse(200, { id: upload.id, status: "sent" });
      }
      if (url.endsWith(DELETION_PATH)) {
        const { deviceId } = deletionRequestSchema.parse(JSON.parse(init?.body as string));
        return createJsonResponse(200, { deletedCount: remove(server.uploads, { deviceId }).length });
      }
      return createJsonResponse(200, { id: url.split("/").at(-1), status: server.reviewStatus });
    },
  };
  device.fetch.mockImplementation((url, init) =>
    url.includes(CONTRIBUTIONS_PATH) || url.includes(DELETION_PATH)
      ? server.handleRequest(url, init)
      : Promise.reject(new Error(`No fake handles url=${url}`)),
  );
  return server;
}

export function createJsonResponse(status: number, body: object, headers: Record<string, string> = {}): Response {
  return new Response(JSON.stringify(body), { status, headers });
}

async function parseUpload(body: RequestInit["body"]): Promise<Upload> {
  const isMultipart = body instanceof FormData;
  const json = (isMultipart ? body.get(CONTRIBUTION_PART_NAME) : body) as string;
  const recordingText = isMultipart ? await (body.get(RECORDING_PART_NAME) as Blob).text() : null;
  return { ...contributionSchema.parse(JSON.parse(json)), recordingText };
}
