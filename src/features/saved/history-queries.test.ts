import { addHours } from "date-fns/addHours";
import { createTestDevice } from "@/dev/testing/test-device";
import { seedUserDatabase } from "@/dev/testing/test-personal-data";
import { listHistoryItems, listRecentLookups, recordLookup } from "./history-queries";

const START_TIME = new Date(2027, 2, 21, 9);

const createVisit = (headword) => ({ query: headword, direction: "zza_tr", entryId: headword });
const createQuery = (query, direction = "zza_tr") => ({ query, direction, entryId: null });

async function recordLookups(lookups, intervalHours = 1) {
  const database = await seedUserDatabase(createTestDevice(null), {});
  for (const [index, lookup] of lookups.entries()) {
    await recordLookup(database, lookup, addHours(START_TIME, index * intervalHours));
  }
  return {
    history: await listHistoryItems(database, { limit: 10, offset: 0 }),
    recent: await listRecentLookups(database, 5),
  };
}

test("moves an entry that is opened again on the same day to the top", async () => {
  const { history } = await recordLookups([createVisit("dewe"), createVisit("pird"), createVisit("dewe")]);

  expect(history).toMatchObject([createVisit("dewe"), createVisit("pird")]);
});

test("keeps an entry under each day on which it was opened", async () => {
  const { history } = await recordLookups([createVisit("dewe"), createVisit("dewe")], 24);

  expect(history.map((item) => item.date)).toEqual(["2027-03-22", "2027-03-21"]);
});

test("lists an entry of several days once among the recent lookups", async () => {
  const { recent } = await recordLookups([createVisit("dewe"), createVisit("pird"), createVisit("dewe")], 24);

  expect(recent).toMatchObject([createVisit("dewe"), createVisit("pird")]);
});

test("keeps the latest spelling of a repeated query", async () => {
  const { history } = await recordLookups([createQuery("Cim"), createQuery("çim")]);

  expect(history).toMatchObject([createQuery("çim")]);
});

test("keeps the same query once for each direction", async () => {
  const { history } = await recordLookups([createQuery("su"), createQuery("su", "tr_zza")]);

  expect(history).toHaveLength(2);
});

test("replaces a query with the opened entry of the same spelling", async () => {
  const { history } = await recordLookups([createQuery("cim"), createVisit("çim")]);

  expect(history).toMatchObject([createVisit("çim")]);
});
