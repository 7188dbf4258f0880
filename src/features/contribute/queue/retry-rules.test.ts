import { getStateAfterFailure } from "./retry-rules";

const now = new Date("2027-03-21T10:00:00Z");
const serverError = { type: "transient", code: "server_error" };

test.each([
  [1, "10:01"],
  [2, "10:05"],
  [3, "10:30"],
  [4, "10:30"],
])("schedules the retry after failure %i at 10:00 for %s", (attemptCount, expectedTime) => {
  expect(getStateAfterFailure(serverError, attemptCount - 1, now)).toMatchObject({
    status: "queued",
    attemptCount,
    nextAttemptAt: `2027-03-21T${expectedTime}:00.000Z`,
  });
});

test("fails a submission after its fifth attempt", () => {
  expect(getStateAfterFailure(serverError, 4, now)).toMatchObject({ status: "failed", failureCode: "server_error" });
});

test("uses no attempt for a 429", () => {
  const failure = { type: "throttled", code: "rate_limited", retryAfterHeader: "60" };

  expect(getStateAfterFailure(failure, 4, now)).toMatchObject({ status: "queued", attemptCount: 4 });
});

test.each([
  ["7200", "2027-03-21T12:00:00.000Z"],
  ["Sun, 21 Mar 2027 11:15:00 GMT", "2027-03-21T11:15:00.000Z"],
  ["0", "2027-03-21T10:00:01.000Z"],
  ["99999999", "2027-03-22T10:00:00.000Z"],
  ["soon", "2027-03-21T10:30:00.000Z"],
  [null, "2027-03-21T10:30:00.000Z"],
])("waits for the Retry-After value %p until %s", (retryAfterHeader, expectedTime) => {
  const failure = { type: "throttled", code: "rate_limited", retryAfterHeader };

  expect(getStateAfterFailure(failure, 0, now).nextAttemptAt).toBe(expectedTime);
});
