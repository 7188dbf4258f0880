import sortBy from "lodash/sortBy";
import { TERM_KINDS } from "@/core/search/search-schema";
import type { WordForm } from "@/core/search/word-form";
import type { SqlReader } from "@/core/sql-database";
import { getDialectDistance } from "./dialect-distance";
import { getDialectKey } from "./dialect-key";
import type { TermLookup } from "./find-terms";
import { CORRESPONDENCE_COSTS, createRespeller, SOUND_RULES } from "./sound-correspondences";

const MAX_LOOKUP_COUNT = 10;

const applyCommonRule = createRespeller(SOUND_RULES.filter(({ cost }) => cost <= CORRESPONDENCE_COSTS.frequent));
/** A rule that only adds a letter, such as r → rr, applies to nearly every stem and would triple the lookups. */
const STEM_RULES = SOUND_RULES.filter(
  ({ source, replacement, cost }) => cost === CORRESPONDENCE_COSTS.regular && !replacement.includes(source),
);
const applyNominalStemRule = createRespeller(STEM_RULES);

/** A verb stem is not a whole word: the infinitive rule en$ → is$ would make kena a form of kiştene. */
const applyVerbStemRule = createRespeller(STEM_RULES.filter(({ source }) => !source.endsWith("$")));
/** Some correspondences, such as ew/o, change the dialect key. A match may use one of them. */
const applyKeyChangingRule = createRespeller(
  SOUND_RULES.filter(({ source, replacement }) => getDialectKey(source) !== getDialectKey(replacement)),
);

/** Returns the closest headwords and variants that correspondences of at most `maxCost` in total reach from `form`. */
export async function findDialectLookups(pack: SqlReader, form: WordForm, maxCost: number): Promise<TermLookup[]> {
  const respellings = applyKeyChangingRule(form.key).filter(({ cost }) => cost <= maxCost);
  const dialectKeys = [form, ...respellings].map(({ key }) => getDialectKey(key));
  const groups = await pack.getAllAsync<{ termKeys: string }>(
    "SELECT term_keys AS termKeys FROM dialect_group WHERE dialect_key IN (SELECT value FROM json_each(?))",
    [JSON.stringify(dialectKeys)],
  );
  const lookups: TermLookup[] = [];
  for (const key of groups.flatMap((group) => group.termKeys.split(" "))) {
    const cost = getDialectDistance(form.key, key, maxCost);
    if (cost > 0 && cost <= maxCost) {
      lookups.push({ kind: TERM_KINDS.zazaki, key, spelling: form.spelling, isInflected: false, cost });
    }
  }
  return sortBy(lookups, (lookup) => lookup.cost).slice(0, MAX_LOOKUP_COUNT);
}

/** Applies one correspondence to a word (roze finds roje), or to the stem of an inflected form (rojan finds roce). */
export function respellLookup({ kind, key, spelling, isInflected, cost }: TermLookup): TermLookup[] {
  const applyStemRule = kind === TERM_KINDS.zazaki ? applyNominalStemRule : applyVerbStemRule;
  const respellings = isInflected ? applyStemRule(key) : applyCommonRule(key);
  return respellings.map((respelling) => ({
    kind,
    key: respelling.key,
    spelling,
    isInflected,
    cost: cost + respelling.cost,
  }));
}
