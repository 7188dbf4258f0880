import { fetchReviewStatus } from "./contribution-api";
import type { QueueContext } from "./queue-context";

// The API reports one submission per request, so a long list is spread over several refreshes.
const MAX_REQUEST_COUNT = 40;

/** Asks the server about sent submissions, the least recently checked first. Stops when the server is unavailable. */
export async function refreshReviewStatuses(context: QueueContext): Promise<void> {
  const rows = await context.database.getAllAsync<{ id: string }>(
    "SELECT id FROM submission WHERE status = 'sent' ORDER BY statusCheckedAt NULLS FIRST, createdAt DESC LIMIT ?",
    [MAX_REQUEST_COUNT],
  );
  for (const { id } of rows) {
    const result = await fetchReviewStatus(context, id);
    if (result.type === "transient" || result.type === "throttled") {
      return;
    }
    const status = result.type === "success" ? result.reply.status : "sent";
    await context.database.runAsync(
      "UPDATE submission SET status = ?, statusCheckedAt = ? WHERE id = ? AND status = 'sent'",
      [status, context.getCurrentTime().toISOString(), id],
    );
    if (status !== "sent") {
      context.notifyChange();
    }
  }
}
