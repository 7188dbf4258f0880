import compact from "lodash/compact";
import differenceBy from "lodash/differenceBy";
import union from "lodash/union";
import without from "lodash/without";
import type { EntryFields } from "@/core/lexicon/entry-fields";
import { EMPTY_ENTRY_FIELDS } from "@/server/admin/entries/entry-form-state";
import type { PendingContribution } from "@/server/contributions/review-queue";

/** Returns `target`, or a new entry, with `contribution` applied. The editor corrects the result before accepting. */
export function draftEntry(contribution: PendingContribution, target: EntryFields | null): EntryFields {
  const { kind, headword, headwordLanguage, turkish, example } = contribution;
  const spelling = headwordLanguage === "zza" ? headword : null;
  const senses = compact(headwordLanguage === "zza" ? [turkish] : [headword, turkish]);
  const examples = example === null ? [] : [{ zazaki: example, turkish: "", source: null }];

  if (target === null) {
    return { ...EMPTY_ENTRY_FIELDS, headword: spelling ?? "", senses, examples };
  }
  if (kind === "pronunciation") {
    return target;
  }
  const extendedEntry = {
    ...target,
    senses: union(target.senses, senses),
    examples: [...target.examples, ...differenceBy(examples, target.examples, "zazaki")],
  };
  if (kind !== "correction") {
    return { ...extendedEntry, variants: union(target.variants, without(compact([spelling]), target.headword)) };
  }
  // With several senses, only the editor can tell which one a correction replaces.
  const replacesSense = senses.length > 0 && target.senses.length === 1;
  return {
    ...extendedEntry,
    headword: spelling ?? target.headword,
    senses: replacesSense ? senses : extendedEntry.senses,
  };
}
