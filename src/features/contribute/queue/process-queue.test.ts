import { connectContributionServer, createJsonResponse } from "@/dev/testing/fake-contribution-server";
import { createTestDevice } from "@/dev/testing/test-device";
import { enqueueSubmission, openTestQueue } from "@/dev/testing/test-queue";
import { createSerialQueue } from "@/src/lib/serial-queue";
import { hasPendingDeletion, requestDeletion } from "./deletion-requests";
import { processQueue } from "./process-queue";
import { deleteUnusedRecordings } from "./recording-files";
import { refreshReviewStatuses } from "./refresh-review-statuses";
import { removeUnsentSubmission, retrySubmission } from "./submission-actions";
import { listSubmissions } from "./submission-store";

const MINUTE_MS = 60_000;
const recordingBytes = new TextEncoder().encode("audio");
let device;
let server;
let queue;

beforeEach(async () => {
  jest.useFakeTimers();
  device = createTestDevice(null);
  server = connectContributionServer(device);
  queue = await openTestQueue(device);
});

async function getSubmission() {
  return (await listSubmissions(queue.database))[0];
}

function replyOnceWithError(status, code, headers) {
  device.fetch.mockResolvedValueOnce(createJsonResponse(status, { code, message: code }, headers));
}

/** Starts an upload that the server stores at once. Resolves to a function that delivers its response. */
function startSlowUpload() {
  return new Promise((resolve) => {
    device.fetch.mockImplementationOnce(async (url, init) => {
      const response = await server.handleRequest(url, init);
      await new Promise((deliverResponse) => resolve(deliverResponse));
      return response;
    });
    void processQueue(queue);
  });
}

describe("uploads", () => {
  test("sends the oldest submission first", async () => {
    await enqueueSubmission(queue, { headword: "dewe" });
    await enqueueSubmission(queue, { headword: "pird" });

    await processQueue(queue);

    expect(server.uploads).toMatchObject([{ headword: "dewe" }, { headword: "pird" }]);
  });

  test("starts no upload while that of another caller runs", async () => {
    await enqueueSubmission(queue);
    await enqueueSubmission(queue);
    await startSlowUpload();

    void processQueue(queue);
    await jest.advanceTimersByTimeAsync(1000);

    expect(server.uploads).toHaveLength(1);
  });

  test("uses no attempt during a week offline", async () => {
    await enqueueSubmission(queue);
    queue.checkOnline = async () => false;

    for (let hour = 0; hour < 7 * 24; hour++) {
      await processQueue(queue);
      jest.advanceTimersByTime(60 * MINUTE_MS);
    }

    expect(await getSubmission()).toMatchObject({ status: "queued", attemptCount: 0 });
  });

  test("uses no attempt when the device goes offline during an upload", async () => {
    await enqueueSubmission(queue);
    device.fetch.mockImplementationOnce(async () => {
      queue.checkOnline = async () => false;
      throw new Error("Network request failed");
    });

    await processQueue(queue);

    expect(await getSubmission()).toMatchObject({ status: "queued", attemptCount: 0, nextAttemptAt: null });
  });

  test("repeats an upload with the same id and recording after termination of the app", async () => {
    const { id } = await enqueueSubmission(queue, {}, recordingBytes);
    await startSlowUpload();

    const restartedQueue = { ...queue, runExclusively: createSerialQueue() };
    await deleteUnusedRecordings(restartedQueue);
    await processQueue(restartedQueue);

    expect(server.uploads).toMatchObject([{ id }, { id, recordingText: "audio" }]);
  });

  test("repeats an upload with the same id and recording after its response is lost", async () => {
    const { id } = await enqueueSubmission(queue, {}, recordingBytes);
    device.fetch.mockImplementationOnce(async (url, init) => {
      await server.handleRequest(url, init);
      throw new Error("Connection reset");
    });

    await processQueue(queue);
    jest.advanceTimersByTime(MINUTE_MS);
    await processQueue(queue);

    expect(server.uploads).toMatchObject([{ id }, { id, recordingText: "audio" }]);
  });

  test("does not take a Wi-Fi login page for the server's confirmation", async () => {
    await enqueueSubmission(queue);
    device.fetch.mockResolvedValueOnce(new Response("<html>Log in</html>"));

    await processQueue(queue);

    expect(await getSubmission()).toMatchObject({ status: "queued", failureCode: "unexpected_reply" });
  });

  test.each([
    [119, "queued"],
    [120, "sent"],
  ])("%i minutes after a Retry-After of two hours, the submission is %s", async (minutes, expectedStatus) => {
    await enqueueSubmission(queue);
    replyOnceWithError(429, "daily_limit_reached", { "Retry-After": "7200" });
    await processQueue(queue);

    jest.advanceTimersByTime(minutes * MINUTE_MS);
    await processQueue(queue);

    expect((await getSubmission()).status).toBe(expectedStatus);
  });

  test("fails a refused submission and continues with the next", async () => {
    await enqueueSubmission(queue);
    await enqueueSubmission(queue);
    replyOnceWithError(400, "invalid_fields");

    await processQueue(queue);

    expect(await listSubmissions(queue.database)).toMatchObject([
      { status: "sent" },
      { status: "failed", failureCode: "invalid_fields" },
    ]);
  });

  test("fails a submission whose recording file is gone", async () => {
    await enqueueSubmission(queue, {}, recordingBytes);
    device.storage.clear();

    await processQueue(queue);

    expect(await getSubmission()).toMatchObject({ status: "failed", failureCode: "recording_missing" });
  });

  test("deletes a recording once it is delivered", async () => {
    await enqueueSubmission(queue, {}, recordingBytes);

    await processQueue(queue);

    expect(device.storage.size).toBe(0);
  });

  test("does not remove a submission that is being uploaded", async () => {
    const { id } = await enqueueSubmission(queue);
    await startSlowUpload();

    expect(await removeUnsentSubmission(queue, id)).toBe(false);
  });

  test("retries with a new device id when the server has deleted the current one", async () => {
    const deletedDeviceId = queue.getDeviceId();
    const { id } = await enqueueSubmission(queue);
    replyOnceWithError(410, "device_deleted");
    await processQueue(queue);

    await retrySubmission(queue, id);
    await processQueue(queue);

    expect(server.uploads[0].deviceId).not.toBe(deletedDeviceId);
  });
});

describe("review statuses", () => {
  test("reaches every submission of a long list over several refreshes", async () => {
    for (let index = 0; index < 60; index++) {
      await enqueueSubmission(queue);
    }
    await processQueue(queue);
    device.fetch.mockClear();

    await refreshReviewStatuses(queue);
    await refreshReviewStatuses(queue);

    expect(new Set(device.fetch.mock.calls.map(([url]) => url)).size).toBe(60);
  });

  test("keeps the status of a submission that the server does not know", async () => {
    await enqueueSubmission(queue);
    await processQueue(queue);
    replyOnceWithError(404, "not_found");

    await refreshReviewStatuses(queue);

    expect((await getSubmission()).status).toBe("sent");
  });
});

describe("deletion requests", () => {
  test("cancels unsent submissions", async () => {
    await enqueueSubmission(queue);

    await requestDeletion(queue);
    await processQueue(queue);

    expect(server.uploads).toEqual([]);
  });

  test("deletes unsent recordings", async () => {
    await enqueueSubmission(queue, {}, recordingBytes);

    await requestDeletion(queue);

    expect(device.storage.size).toBe(0);
  });

  test("covers an upload that was in flight", async () => {
    await enqueueSubmission(queue);
    const deliverResponse = await startSlowUpload();

    await requestDeletion(queue);
    deliverResponse();
    await processQueue(queue);

    expect([...server.uploads, ...(await listSubmissions(queue.database))]).toEqual([]);
  });

  test("does not cover a later submission, even when the request is delayed", async () => {
    await enqueueSubmission(queue, { headword: "dewe" });
    await processQueue(queue);
    await requestDeletion(queue);
    await enqueueSubmission(queue, { headword: "pird" });
    replyOnceWithError(500, "server_error");

    await processQueue(queue);
    jest.advanceTimersByTime(MINUTE_MS);
    await processQueue(queue);

    expect(server.uploads).toMatchObject([{ headword: "pird" }]);
  });

  test("repeats the request beyond five attempts while the server does not confirm it", async () => {
    device.fetch.mockImplementation(async () => new Response("<html>Log in</html>"));
    await requestDeletion(queue);

    for (let index = 0; index < 8; index++) {
      await processQueue(queue);
      jest.advanceTimersByTime(30 * MINUTE_MS);
    }

    expect(device.fetch).toHaveBeenCalledTimes(8);
    expect(await hasPendingDeletion(queue.database)).toBe(true);
  });
});
