import type { LocalDate } from "@/core/dates/local-date";
import { getDailyWords } from "@/core/schedule/schedule-queries";
import { attachEntries, type WithEntry } from "@/src/features/saved/attach-entries";
import { readPack } from "@/src/lib/data/pack-store";
import type { Runtime } from "@/src/lib/runtime";
import { type DailyWord, findDailyWord } from "./daily-word-queries";

/** Returns the word already shown on `date`, otherwise the pack's word, or null when the pack has no eligible entry. */
export async function loadDailyWord(
  { userDatabase, packStore }: Pick<Runtime, "userDatabase" | "packStore">,
  date: LocalDate,
): Promise<WithEntry<DailyWord> | null> {
  const storedWord = await findDailyWord(userDatabase, date);
  if (storedWord !== null) {
    return (await attachEntries(packStore, [storedWord]))[0] ?? null;
  }
  const entry = (await readPack(packStore, (pack) => getDailyWords(pack, [date]))).get(date);
  return entry === undefined ? null : { date, entryId: entry.id, headword: entry.headword, entry };
}
