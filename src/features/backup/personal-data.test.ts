import fc from "fast-check";
import { toLocalDate } from "@/core/dates/local-date";
import { createTestDevice } from "@/dev/testing/test-device";
import {
  createFavorite,
  createHistoryItem,
  createNote,
  createPersonalData,
  createPuzzleResult,
  seedUserDatabase,
} from "@/dev/testing/test-personal-data";
import { mergePersonalData, personalDataSchema, readPersonalData } from "./personal-data";

fc.configureGlobal({ seed: 20270321, numRuns: 50 });

// Few distinct keys and dates, so that two samples usually conflict.
const word = fc.constantFrom("dewe", "çim", "des", "dês", "007", "a'b");
const time = fc.date({ min: new Date("2027-03-20"), max: new Date("2027-03-23"), noInvalidDate: true });
const text = fc.oneof(
  fc.string({ unit: "grapheme", minLength: 1 }),
  fc.string({ unit: fc.constantFrom("a", "b", "\n", '"'), minLength: 1 }),
);
const personalData = fc.record({
  favorites: fc.array(fc.tuple(word, time).map((values) => createFavorite(...values))),
  notes: fc.array(fc.tuple(word, text).map((values) => createNote(...values))),
  history: fc.array(
    fc.tuple(word, time, fc.constantFrom({}, { entryId: null })).map((values) => createHistoryItem(...values)),
  ),
  bookmarks: fc.array(fc.record({ sectionId: word, title: word, addedAt: time.map((date) => date.toISOString()) })),
  gameResults: fc.array(fc.tuple(fc.uuid(), fc.nat(6), time).map((values) => createPuzzleResult(...values))),
  dailyWords: fc.array(fc.record({ date: time.map(toLocalDate), entryId: word, headword: word })),
});

function createDatabase(data) {
  return seedUserDatabase(createTestDevice(null), data);
}

async function readMergedData(storedData, addedData) {
  const database = await createDatabase(storedData);
  await mergePersonalData(database, createPersonalData(addedData));
  return readPersonalData(database);
}

test("a new phone holds every row of the old one after a restore", () =>
  fc.assert(
    fc.asyncProperty(personalData, async (data) => {
      const oldData = await readMergedData({}, data);

      const newData = await readMergedData({}, personalDataSchema.parse(JSON.parse(JSON.stringify(oldData))));

      expect(new Set(Object.values(newData).flat())).toEqual(new Set(Object.values(oldData).flat()));
    }),
  ));

test("merging the same data a second time changes nothing", () =>
  fc.assert(
    fc.asyncProperty(personalData, personalData, async (storedData, addedData) => {
      const database = await createDatabase(storedData);
      await mergePersonalData(database, addedData);
      const expectedData = await readPersonalData(database);

      const addedCounts = await mergePersonalData(database, addedData);

      expect(await readPersonalData(database)).toEqual(expectedData);
      expect(Math.max(...Object.values(addedCounts))).toBe(0);
    }),
  ));

test("a merge keeps the whole text of every note from both sides", () =>
  fc.assert(
    fc.asyncProperty(personalData, personalData, async (storedData, addedData) => {
      const { notes } = await readMergedData(storedData, addedData);

      for (const note of [...storedData.notes, ...addedData.notes]) {
        expect(notes.find(({ target }) => target.id === note.target.id).text).toContain(note.text);
      }
    }),
  ));

test.each([
  { stored: "köy", added: "köy", expected: "köy" },
  { stored: "köy", added: "dişil", expected: "köy\n\ndişil" },
  { stored: "eril değil", added: "eril", expected: "eril değil\n\neril" },
  { stored: "köy\ndişil", added: "köy", expected: "köy\ndişil" },
  { stored: "köy", added: "köy\ndişil", expected: "köy\ndişil" },
])("merges the note $added into $stored as $expected", async ({ stored, added, expected }) => {
  const { notes } = await readMergedData(
    { notes: [createNote("dewe", stored)] },
    { notes: [createNote("dewe", added)] },
  );

  expect(notes).toMatchObject([{ text: expected }]);
});

test("cuts neither of two conflicting notes of 2,000 characters", async () => {
  const [storedNote, addedNote] = ["a", "b"].map((letter) => createNote("dewe", letter.repeat(2000)));

  const { notes } = await readMergedData({ notes: [storedNote] }, { notes: [addedNote] });

  expect(notes).toMatchObject([{ text: `${storedNote.text}\n\n${addedNote.text}` }]);
});

test("keeps this phone's result of a puzzle that was played on both phones", async () => {
  const storedResult = createPuzzleResult("stored", 1);

  const { gameResults } = await readMergedData(
    { gameResults: [storedResult] },
    { gameResults: [createPuzzleResult("added", 6)] },
  );

  expect(gameResults).toEqual([storedResult]);
});

test("adds nothing when a later statement of the merge fails", async () => {
  const database = await createDatabase({});
  await database.runAsync("CREATE TRIGGER fail_insert BEFORE INSERT ON note BEGIN SELECT RAISE(FAIL, 'full'); END", []);
  const data = createPersonalData({ favorites: [createFavorite("dewe")], notes: [createNote("dewe", "köy")] });

  await expect(mergePersonalData(database, data)).rejects.toMatchObject({ message: "full" });

  expect(await readPersonalData(database)).toEqual(createPersonalData());
});
