import { addHours } from "date-fns/addHours";
import { createTestDevice } from "@/dev/testing/test-device";
import { enqueueSubmission, openTestQueue } from "@/dev/testing/test-queue";
import { findLimitExpiry, listSubmissions } from "./submission-store";

const startTime = new Date("2027-03-21T00:00:00Z");

/** Submission number `index` has that number as its headword and is created `index` hours after `startTime`. */
async function storeHourlySubmissions(count) {
  const queue = await openTestQueue(createTestDevice(null));
  for (let index = 0; index < count; index++) {
    queue.getCurrentTime = () => addHours(startTime, index);
    await enqueueSubmission(queue, { headword: String(index) });
  }
  return queue.database;
}

test.each([
  [1, "10"],
  [2, "0"],
])("%i pages of 60 submissions end with number %s", async (pageCount, expectedHeadword) => {
  const database = await storeHourlySubmissions(60);

  expect((await listSubmissions(database, pageCount)).at(-1).fields.headword).toBe(expectedHeadword);
});

test("allows a 20th submission within 24 hours", async () => {
  const database = await storeHourlySubmissions(19);

  expect(await findLimitExpiry(database, addHours(startTime, 20))).toBeNull();
});

test("lifts the limit 24 hours after the oldest of 20 submissions", async () => {
  const database = await storeHourlySubmissions(20);

  expect(await findLimitExpiry(database, addHours(startTime, 20))).toEqual(addHours(startTime, 24));
});
