import fc from "fast-check";
import { distance } from "fastest-levenshtein";
import intersectionBy from "lodash/intersectionBy";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { getSortKey } from "@/core/text/alphabet";
import { normalizeText } from "@/core/text/normalize-text";
import { createEntry, openTestPack } from "@/dev/testing/test-pack";
import { searchEntries } from "./search-entries";

// Few letters make collisions frequent. No inflection, dialect or stemming rule applies to these.
const letter = fc.constantFrom("f", "1", "s", "ş");
const word = fc.string({ unit: letter, minLength: 1, maxLength: 10 });
const phrase = fc.array(word, { minLength: 1, maxLength: 2 }).map((words) => words.join(" "));
const sense = fc.array(phrase, { minLength: 1, maxLength: 2 }).map((equivalents) => equivalents.join(", "));
const entryFields = fc.record({
  headword: phrase,
  variants: fc.array(word, { maxLength: 2 }),
  senses: fc.array(sense, { minLength: 1, maxLength: 2 }),
});

const entries = sortBy(
  fc.sample(entryFields, { seed: 1, numRuns: 400 }).map((fields, index) => createEntry(`id${index}`, "", fields)),
  [(entry) => getSortKey(entry.headword), "id"],
);
const packs = {
  // Distinct meanings keep the Zazaki derived tier empty. It has its own tests.
  zza_tr: openTestPack({ entries: entries.map((entry) => ({ ...entry, senses: [entry.id] })) }),
  tr_zza: openTestPack({ entries }),
};

function listTerms(listSources, separator) {
  return entries.flatMap((entry) =>
    listSources(entry).flatMap((source) =>
      source.split(separator).map((text) => ({ id: entry.id, source, text, key: normalizeText(text) })),
    ),
  );
}

const TERMS = {
  zza_tr: { terms: listTerms((entry) => [entry.headword, ...entry.variants]), wholeSenses: [], words: [] },
  tr_zza: {
    terms: listTerms((entry) => entry.senses, ", "),
    wholeSenses: listTerms((entry) => entry.senses),
    words: listTerms((entry) => sortBy(entry.senses, "length"), /,? /),
  },
};

function scanEntries(query, direction) {
  const { terms, wholeSenses, words } = TERMS[direction];
  const key = normalizeText(query);
  const maxDistance = Number(key.length >= 4) + Number(key.length >= 8);
  const isEqual = (term) => term.key === key;
  const isFolded = (term) => getSortKey(term.text) !== getSortKey(query);
  const toTier = (matchKind, matches, order = ["key.length", (term) => getSortKey(term.text)]) =>
    sortBy(matches, [isFolded, ...order]).map(({ id }) => ({ id, matchKind }));

  const exact = toTier("exact", [...terms, ...wholeSenses].filter(isEqual), [
    (term) => getSortKey(term.text),
    (term) => entries.findIndex((entry) => entry.id === term.id),
  ]);
  const prefix = toTier(
    "prefix",
    terms.filter((term) => term.key.startsWith(key)),
  );
  const derived = toTier("derived", uniqBy(words.filter(isEqual), "id"), ["source.length"]);
  const near = toTier(
    "near",
    terms.filter((term) => distance(term.key, key) <= maxDistance),
  );

  const direct = uniqBy([...exact, ...prefix], "id").slice(0, 50);
  const selected = uniqBy([...exact, ...direct.slice(0, 40), ...derived, ...direct, ...near], "id").slice(0, 50);
  return intersectionBy([...direct, ...derived, ...near], selected, "id");
}

function createMistypedTerm(direction) {
  const edit = fc.tuple(fc.nat(), fc.nat(1), fc.oneof(letter, fc.constant("")));
  const applyEdit = (text, [offset, deleteCount, insertion]) => {
    const index = offset % (text.length + 1);
    return text.slice(0, index) + insertion + text.slice(index + deleteCount);
  };
  return fc
    .tuple(fc.constantFrom(...TERMS[direction].terms), fc.array(edit, { maxLength: 3 }))
    .map(([term, edits]) => edits.reduce(applyEdit, term.text))
    .filter((text) => normalizeText(text) !== "");
}

test.each(["zza_tr", "tr_zza"])("returns what a scan of every entry returns in direction %s", async (direction) => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(word, createMistypedTerm(direction)), async (query) => {
      const results = await searchEntries(packs[direction], query, direction);

      expect(results.map(({ id, matchKind }) => ({ id, matchKind }))).toEqual(scanEntries(query, direction));
    }),
    { seed: 2, numRuns: 400 },
  );
});
