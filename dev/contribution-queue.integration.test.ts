import { setTimeout } from "node:timers/promises";
import { addMinutes } from "date-fns/addMinutes";
import { sql } from "kysely";
import range from "lodash/range";
import sortBy from "lodash/sortBy";
import { RECORDING_LIMITS } from "@/core/api/contribution";
import { requestDeletion } from "@/src/features/contribute/queue/deletion-requests";
import { processQueue } from "@/src/features/contribute/queue/process-queue";
import { refreshReviewStatuses } from "@/src/features/contribute/queue/refresh-review-statuses";
import { listSubmissions } from "@/src/features/contribute/queue/submission-store";
import { startServerProcess } from "./testing/server-process";
import { encodeTestRecording } from "./testing/test-contributions";
import { createTestDevice } from "./testing/test-device";
import { enqueueSubmission, openTestQueue } from "./testing/test-queue";

// The test device imports this native module to hash packs, which the queue never does.
jest.mock("expo-crypto", () => ({}));

const DEVICE_COUNT = 10;
const SUBMISSIONS_PER_DEVICE = 20;
const RESPONSE_COUNT_AT_FAULT = 80;
let server;
let currentTime;

beforeEach(async () => {
  server = await startServerProcess();
  currentTime = new Date();
});

afterEach(() => server.close());

async function openQueue(fetchResponse = fetch) {
  const queue = await openTestQueue({ ...createTestDevice(null), serverUrl: server.url, fetch: fetchResponse });
  return { ...queue, getCurrentTime: () => currentTime };
}

/** Every tenth submission has a recording, at a different position on each device. */
async function openFullQueues(fetchResponse) {
  const recordingBytes = await encodeTestRecording(1500);
  return Promise.all(
    range(DEVICE_COUNT).map(async (deviceIndex) => {
      const queue = await openQueue(fetchResponse);
      for (const index of range(SUBMISSIONS_PER_DEVICE)) {
        await enqueueSubmission(queue, {}, index % 10 === deviceIndex ? recordingBytes : undefined);
      }
      return queue;
    }),
  );
}

/** Returns a `fetch` that runs `injectFault` once, while the other devices are uploading. */
function createFaultyFetch(injectFault) {
  let responseCount = 0;
  return async (url, init) => {
    const response = await fetch(url, init);
    responseCount += 1;
    if (responseCount === RESPONSE_COUNT_AT_FAULT) {
      await injectFault();
    }
    return response;
  };
}

/** The table lock holds the uploads inside their transactions until the connections are dropped. */
function dropConnectionsDuringTransactions() {
  return server.database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE contribution`.execute(transaction);
    const waitingLocks = sql`SELECT 1 FROM pg_locks WHERE relation = 'contribution'::regclass AND NOT granted`;
    while ((await waitingLocks.execute(transaction)).rows.length === 0) {
      await setTimeout(10);
    }
    await server.dropDatabaseConnections();
  });
}

async function listAllSubmissions(queues) {
  return (await Promise.all(queues.map((queue) => listSubmissions(queue.database)))).flat();
}

async function expectExactlyOnceAfterRetries(queues, expectedFailureCode) {
  expect((await listAllSubmissions(queues)).map(({ failureCode }) => failureCode)).toContain(expectedFailureCode);

  for (const delayMinutes of [1, 5, 30, 30]) {
    currentTime = addMinutes(currentTime, delayMinutes);
    await Promise.all(queues.map(processQueue));
  }

  const sentSubmissions = (await listAllSubmissions(queues)).filter(({ status }) => status === "sent");
  const storedRows = await server.database
    .selectFrom("contribution")
    .leftJoin("pendingRecording", "contributionId", "id")
    .select(["id", "format"])
    .execute();
  const expectedRows = sentSubmissions.map(({ id, recordingPath }) => ({ id, format: recordingPath && "m4a" }));
  expect(sentSubmissions).toHaveLength(200);
  expect(sortBy(storedRows, "id")).toEqual(sortBy(expectedRows, "id"));
}

test("stores each of 200 submissions exactly once when the server process is killed", async () => {
  const queues = await openFullQueues(createFaultyFetch(() => server.kill()));

  await Promise.all(queues.map(processQueue));
  await server.restart();

  await expectExactlyOnceAfterRetries(queues, "unreachable");
});

test("stores each of 200 submissions exactly once when the database connections are lost", async () => {
  const queues = await openFullQueues(createFaultyFetch(dropConnectionsDuringTransactions));

  await Promise.all(queues.map(processQueue));

  await expectExactlyOnceAfterRetries(queues, "server_error");
});

test("stores each of 200 submissions exactly once when the first response to each is lost", async () => {
  const queues = await openFullQueues(async (url, init) => {
    await (await fetch(url, init)).text();
    throw new Error("Connection reset");
  });

  await Promise.all(queues.map(processQueue));

  await expectExactlyOnceAfterRetries(
    queues.map((queue) => ({ ...queue, fetch })),
    "unreachable",
  );
});

test("delivers a recording of the maximum duration", async () => {
  const queue = await openQueue();
  await enqueueSubmission(queue, { kind: "pronunciation" }, await encodeTestRecording(RECORDING_LIMITS.maxDurationMs));

  await processQueue(queue);

  expect(await listSubmissions(queue.database)).toMatchObject([{ status: "sent" }]);
});

test("keeps a submission beyond the daily limit queued without using an attempt", async () => {
  const queue = await openQueue();
  await Promise.all(range(21).map(() => enqueueSubmission(queue)));

  await processQueue(queue);

  const [lastSubmission] = await listSubmissions(queue.database);
  expect(lastSubmission).toMatchObject({ status: "queued", attemptCount: 0, failureCode: "daily_limit_reached" });
});

test("reads the editors' decision", async () => {
  const queue = await openQueue();
  await enqueueSubmission(queue);
  await processQueue(queue);
  await server.database.updateTable("contribution").set({ status: "rejected" }).execute();

  await refreshReviewStatuses(queue);

  expect(await listSubmissions(queue.database)).toMatchObject([{ status: "rejected" }]);
});

test("deletes earlier submissions on request and stores later ones", async () => {
  const queue = await openQueue();
  await enqueueSubmission(queue, { headword: "dewe" });
  await processQueue(queue);

  await requestDeletion(queue);
  await enqueueSubmission(queue, { headword: "pird" });
  await processQueue(queue);

  expect(await server.database.selectFrom("contribution").select("headword").execute()).toEqual([{ headword: "pird" }]);
});
