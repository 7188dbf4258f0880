import { describeContributionContract } from "@/dev/testing/contribution-contract";
import { createContribution, createMultipartBody, encodeTestRecording } from "@/dev/testing/test-contributions";
import { setUpTestServer } from "@/dev/testing/test-server";
import { createPostgresStore } from "./postgres-store";
import { findPendingRecording } from "./review-queue";

const context = setUpTestServer();

function postJson(url, body) {
  return context.server.inject({ method: "POST", url, body });
}

describeContributionContract(() => ({
  server: context.server,
  store: createPostgresStore(context.database, context.releaseDirectory),
}));

test("stores a recording unchanged", async () => {
  const contribution = createContribution({ kind: "pronunciation" });
  const bytes = await encodeTestRecording(2000);

  await postJson("/contributions", createMultipartBody(contribution, bytes));

  expect(await findPendingRecording(context.database, contribution.id)).toMatchObject({ bytes, format: "m4a" });
});

test("deletes a device's pending recordings with its contributions", async () => {
  const contribution = createContribution({ kind: "pronunciation" });
  await postJson("/contributions", createMultipartBody(contribution, await encodeTestRecording(2000)));

  const response = await postJson("/deletion", { deviceId: contribution.deviceId });

  expect(response.json()).toEqual({ deletedCount: 1 });
  expect(await findPendingRecording(context.database, contribution.id)).toBeNull();
});
