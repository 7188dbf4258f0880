import { useUserDataMutation } from "@/src/lib/hooks/use-user-data-mutation";
import { type Lookup, recordLookup } from "./history-queries";

interface LookupEvent extends Omit<Lookup, "entryId"> {
  /** The opened entry, or null for a submitted query. */
  entry: { id: string; headword: string } | null;
}

export function useRecordLookup(): (event: LookupEvent) => void {
  return useUserDataMutation(["history"], (database, { query, direction, entry }: LookupEvent) =>
    recordLookup(database, { query: entry?.headword ?? query, direction, entryId: entry?.id ?? null }, new Date()),
  );
}
