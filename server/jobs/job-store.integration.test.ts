import { setUpTestServer } from "@/dev/testing/test-server";
import { cancelJob, claimJob, findJobState, saveJobState } from "./job-store";

const context = setUpTestServer();
let runId;

beforeEach(async () => {
  runId = await claimJob(context.database, "publish");
});

function expireHeartbeat() {
  return context.database
    .updateTable("job")
    .set({ heartbeatAt: new Date("2020-01-01") })
    .execute();
}

test("refuses a second run while the first is active", async () => {
  expect(await claimJob(context.database, "publish")).toBeNull();
});

test("allows a new run after the first has ended", async () => {
  await saveJobState(context.database, runId, { status: "succeeded" });

  expect(await claimJob(context.database, "publish")).not.toBeNull();
});

test("allows a new run when the heartbeat has stopped", async () => {
  await expireHeartbeat();

  expect(await claimJob(context.database, "publish")).not.toBeNull();
});

test("reports a run without a heartbeat as interrupted", async () => {
  await expireHeartbeat();

  expect(await findJobState(context.database, "publish")).toEqual({
    status: "failed",
    failure: { code: "interrupted" },
  });
});

test("ignores a heartbeat that arrives after the result", async () => {
  await saveJobState(context.database, runId, { status: "succeeded" });

  await saveJobState(context.database, runId, { status: "running", progress: null });

  expect(await findJobState(context.database, "publish")).toEqual({ status: "succeeded" });
});

test("rejects the heartbeat of a cancelled run", async () => {
  await cancelJob(context.database, "publish");

  expect(await saveJobState(context.database, runId, { status: "running", progress: null })).toBe(false);
});
