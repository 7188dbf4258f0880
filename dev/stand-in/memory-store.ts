import { getLimitExpiry, getLimitWindowStart } from "@/core/api/daily-limit";
import type { ContributionStore, Submission } from "@/server/contributions/contribution-store";

/** Returns a store without editors: every contribution keeps the status `sent`. */
export function createMemoryStore(): ContributionStore {
  const submissions = new Map<string, Submission>();
  const deletedDeviceIds = new Set<string>();

  function listSubmissions(deviceId: string): Submission[] {
    return [...submissions.values()].filter(({ contribution }) => contribution.deviceId === deviceId);
  }

  return {
    async addSubmission(submission) {
      const { id, deviceId } = submission.contribution;
      if (deletedDeviceIds.has(deviceId)) {
        return { outcome: "device_deleted" };
      }
      if (submissions.has(id)) {
        return { outcome: "stored", status: "sent" };
      }
      const windowStart = getLimitWindowStart(submission.receivedAt);
      const times = listSubmissions(deviceId).map(({ receivedAt }) => receivedAt);
      const retryAt = getLimitExpiry(times.filter((time) => time > windowStart));
      if (retryAt !== null) {
        return { outcome: "limit_reached", retryAt };
      }
      submissions.set(id, submission);
      return { outcome: "stored", status: "sent" };
    },

    async findStatus(contributionId) {
      return submissions.has(contributionId) ? "sent" : null;
    },

    async deleteDeviceData(deviceId) {
      deletedDeviceIds.add(deviceId);
      const deviceSubmissions = listSubmissions(deviceId);
      for (const { contribution } of deviceSubmissions) {
        submissions.delete(contribution.id);
      }
      return deviceSubmissions.length;
    },

    checkHealth: () => Promise.resolve(),
  };
}
