import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { WithEntry } from "@/src/features/saved/attach-entries";
import { useToday } from "@/src/lib/hooks/use-today";
import { logError } from "@/src/lib/log";
import { useRuntime } from "@/src/lib/runtime";
import { addDailyWords, type DailyWord } from "./daily-word-queries";
import { loadDailyWord } from "./load-daily-word";

/** Returns today's word and stores it, which adds it to the archive and keeps it through a pack update. */
export function useDailyWord(): WithEntry<DailyWord> | null | undefined {
  const runtime = useRuntime();
  const today = useToday();
  return useQuery({
    queryKey: ["dailyWord", today],
    placeholderData: keepPreviousData,
    async queryFn() {
      const dailyWord = await loadDailyWord(runtime, today);
      if (dailyWord !== null) {
        // A full disk must not take the home screen down.
        await addDailyWords(runtime.userDatabase, [dailyWord]).catch(logError);
      }
      return dailyWord;
    },
  }).data;
}
