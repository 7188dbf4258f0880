import { toLocalDate } from "@/core/dates/local-date";
import { createEntry } from "@/dev/testing/test-pack";
import { readReferenceContent } from "@/server/content/read-reference-content";
import { activateRelease } from "@/server/release/activate-release";
import { prepareRelease } from "@/server/release/prepare-release";
import { test as appTest } from "./app-fixtures";

/** A made-up word of the maximum headword length. */
export const LONG_HEADWORD = "denemekelimesi".repeat(5).slice(0, 60);

/** Serves a pack whose only content is the entry of `LONG_HEADWORD`. */
export const test = appTest.extend({
  starterDirectory: [
    async ({ starterDirectory }, use) => {
      const content = {
        ...(await readReferenceContent()),
        guide: [],
        calendar: null,
        version: 2,
        publishedAt: toLocalDate(new Date()),
        entries: [createEntry(LONG_HEADWORD, "uzun bir deneme kelimesi", { id: "long", gender: "f" })],
        previousSchedule: [],
      };
      await activateRelease(starterDirectory, await prepareRelease(starterDirectory, content, async () => null));
      await use(starterDirectory);
    },
    { scope: "worker" },
  ],
});
