import { addMinutes } from "date-fns/addMinutes";
import { addSeconds } from "date-fns/addSeconds";
import { clamp } from "date-fns/clamp";
import { isValid } from "date-fns/isValid";
import type { DeliveryState, RequestFailure } from "./submission";

const MAX_ATTEMPT_COUNT = 5;
const INITIAL_DELAYS_MINUTES = [1, 5];
const MAX_DELAY_MINUTES = 30;
// The daily limit, the longest cause of a 429, expires within a day.
const MAX_RETRY_AFTER_MINUTES = 24 * 60;

export const INITIAL_DELIVERY_STATE: DeliveryState = {
  status: "queued",
  attemptCount: 0,
  nextAttemptAt: null,
  failureCode: null,
};

/** Returns the state of a submission whose upload failed at `now`, after `previousAttemptCount` earlier failures. */
export function getStateAfterFailure(failure: RequestFailure, previousAttemptCount: number, now: Date): DeliveryState {
  const attemptCount = failure.type === "throttled" ? previousAttemptCount : previousAttemptCount + 1;
  if (failure.type === "permanent" || attemptCount >= MAX_ATTEMPT_COUNT) {
    return { status: "failed", attemptCount, nextAttemptAt: null, failureCode: failure.code };
  }
  const nextAttemptAt = getNextAttemptTime(failure, attemptCount, now).toISOString();
  return { status: "queued", attemptCount, nextAttemptAt, failureCode: failure.code };
}

/** Returns when to repeat a request. `attemptCount` includes the attempt that failed at `now`. */
export function getNextAttemptTime(failure: RequestFailure, attemptCount: number, now: Date): Date {
  return failure.type === "throttled"
    ? parseRetryAfter(failure.retryAfterHeader ?? "", now)
    : addMinutes(now, INITIAL_DELAYS_MINUTES[attemptCount - 1] ?? MAX_DELAY_MINUTES);
}

/** `header` is a number of seconds or an HTTP date. */
function parseRetryAfter(header: string, now: Date): Date {
  const time = /^\d+$/.test(header) ? addSeconds(now, Number(header)) : new Date(header);
  return isValid(time)
    ? clamp(time, { start: addSeconds(now, 1), end: addMinutes(now, MAX_RETRY_AFTER_MINUTES) })
    : addMinutes(now, MAX_DELAY_MINUTES);
}
