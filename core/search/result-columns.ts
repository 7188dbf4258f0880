import { ENTRY_SUMMARY_COLUMNS } from "@/core/pack/entry-queries";
import type { SearchDirection } from "./search-types";

/** The select list of an `EntrySummary` with `matchedText`, for table `entry` joined to an index row named `hit`. */
export const RESULT_COLUMNS: Record<SearchDirection, string> = {
  zza_tr: `${ENTRY_SUMMARY_COLUMNS},
    iif(hit.position = 0, entry.headword, entry.variants_json ->> (hit.position - 1)) AS matchedText`,
  tr_zza: `${ENTRY_SUMMARY_COLUMNS},
    (SELECT turkish FROM sense WHERE entry_number = entry.number AND position = hit.position) AS matchedText`,
};
