import { randomUUID } from "node:crypto";
import { subHours } from "date-fns/subHours";
import type { FastifyInstance, LightMyRequestResponse } from "fastify";
import countBy from "lodash/countBy";
import times from "lodash/times";
import { DAILY_CONTRIBUTION_LIMIT } from "@/core/api/contribution";
import type { ContributionStore } from "@/server/contributions/contribution-store";
import { createContribution } from "./test-contributions";

/** `server` must serve the data of `store`. */
type GetContractTarget = () => { server: FastifyInstance; store: ContributionStore };

/** Declares the tests that the public routes must pass on every `ContributionStore`. */
export function describeContributionContract(getTarget: GetContractTarget): void {
  function postJson(url: string, body: object): Promise<LightMyRequestResponse> {
    return getTarget().server.inject({ method: "POST", url, body });
  }

  function getStatus(contributionId: string): Promise<LightMyRequestResponse> {
    return getTarget().server.inject(`/contributions/${contributionId}`);
  }

  async function addEarlierSubmissions(deviceId: string, submissionCount: number, ageHours: number): Promise<void> {
    const receivedAt = subHours(new Date(), ageHours);
    for (const contribution of times(submissionCount, () => createContribution({ deviceId }))) {
      await getTarget().store.addSubmission({ contribution, recording: null, receivedAt });
    }
  }

  describe("submission", () => {
    test("replies with the id and the status sent", async () => {
      const contribution = createContribution();

      const response = await postJson("/contributions", contribution);

      expect([response.statusCode, response.json()]).toEqual([200, { id: contribution.id, status: "sent" }]);
    });

    test("reports nothing but the id and the status", async () => {
      const contribution = createContribution({ message: "Annem böyle derdi." });
      await postJson("/contributions", contribution);

      expect((await getStatus(contribution.id)).json()).toEqual({ id: contribution.id, status: "sent" });
    });

    test("ignores unknown and client-owned fields", async () => {
      const contribution = createContribution();

      await postJson("/contributions", {
        ...contribution,
        status: "accepted",
        attempts: 3,
        audioLocalUri: "file:///a.m4a",
      });

      expect((await getStatus(contribution.id)).json()).toMatchObject({ status: "sent" });
    });

    test("replies 404 for an unknown id", async () => {
      expect((await getStatus(randomUUID())).statusCode).toBe(404);
    });

    test("stores concurrent copies of one contribution once", async () => {
      const contribution = createContribution();

      const responses = await Promise.all(times(10, () => postJson("/contributions", contribution)));

      expect(countBy(responses, "statusCode")).toEqual({ 200: 10 });
      expect((await postJson("/deletion", contribution)).json()).toEqual({ deletedCount: 1 });
    });
  });

  describe("daily limit", () => {
    test("stores exactly 20 of 40 concurrent submissions from one device", async () => {
      const deviceId = randomUUID();

      const responses = await Promise.all(
        times(40, () => postJson("/contributions", createContribution({ deviceId }))),
      );

      expect(countBy(responses, "statusCode")).toEqual({ 200: 20, 429: 20 });
      expect((await postJson("/deletion", { deviceId })).json()).toEqual({ deletedCount: 20 });
    });

    test("sets Retry-After to when the oldest submission is 24 hours old", async () => {
      const contribution = createContribution();
      await addEarlierSubmissions(contribution.deviceId, 1, 23);
      await addEarlierSubmissions(contribution.deviceId, DAILY_CONTRIBUTION_LIMIT - 1, 2);

      const response = await postJson("/contributions", contribution);

      expect(response.json()).toMatchObject({ code: "daily_limit_reached" });
      expect(Math.round(Number(response.headers["retry-after"]) / 3600)).toBe(1);
    });

    test("does not count submissions older than 24 hours", async () => {
      const contribution = createContribution();
      await addEarlierSubmissions(contribution.deviceId, DAILY_CONTRIBUTION_LIMIT, 25);

      expect((await postJson("/contributions", contribution)).statusCode).toBe(200);
    });

    test("does not count the submissions of other devices", async () => {
      await addEarlierSubmissions(randomUUID(), DAILY_CONTRIBUTION_LIMIT, 1);

      expect((await postJson("/contributions", createContribution())).statusCode).toBe(200);
    });

    test("returns the stored result for a repeated id after the limit is reached", async () => {
      const contribution = createContribution();
      await postJson("/contributions", contribution);
      await addEarlierSubmissions(contribution.deviceId, DAILY_CONTRIBUTION_LIMIT - 1, 1);

      expect((await postJson("/contributions", contribution)).json()).toEqual({ id: contribution.id, status: "sent" });
    });
  });

  describe("deletion", () => {
    test("removes the contributions of that device only", async () => {
      const [ownContribution, otherContribution] = [createContribution(), createContribution()];
      await postJson("/contributions", ownContribution);
      await postJson("/contributions", otherContribution);

      await postJson("/deletion", { deviceId: ownContribution.deviceId });

      expect((await getStatus(ownContribution.id)).statusCode).toBe(404);
      expect((await getStatus(otherContribution.id)).statusCode).toBe(200);
    });

    test("confirms a repeated request", async () => {
      const deviceId = randomUUID();
      await postJson("/deletion", { deviceId });

      expect((await postJson("/deletion", { deviceId })).json()).toEqual({ deletedCount: 0 });
    });

    test("refuses a submission that arrives after it", async () => {
      const contribution = createContribution();
      await postJson("/deletion", { deviceId: contribution.deviceId.toUpperCase() });

      const response = await postJson("/contributions", contribution);

      expect([response.statusCode, response.json()]).toMatchObject([410, { code: "device_deleted" }]);
    });

    test("leaves none of the submissions that are concurrent with it", async () => {
      const deviceId = randomUUID();
      const contributions = times(16, () => createContribution({ deviceId }));

      await Promise.all([
        ...contributions.slice(0, 8).map((contribution) => postJson("/contributions", contribution)),
        postJson("/deletion", { deviceId }),
        ...contributions.slice(8).map((contribution) => postJson("/contributions", contribution)),
      ]);

      const responses = await Promise.all(contributions.map(({ id }) => getStatus(id)));
      expect(countBy(responses, "statusCode")).toEqual({ 404: 16 });
    });
  });
}
