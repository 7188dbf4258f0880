import debounce from "lodash/debounce";
import { useEffect, useMemo, useState } from "react";

const DEBOUNCE_MS = 150;

/** Returns the trimmed `text` once typing pauses. Empty text takes effect without the delay. */
export function useDebouncedQuery(text: string): string {
  const trimmedText = text.trim();
  const [query, setQuery] = useState(trimmedText);
  const scheduleQuery = useMemo(() => debounce(setQuery, DEBOUNCE_MS), []);

  useEffect(() => {
    scheduleQuery(trimmedText);
    if (trimmedText === "") {
      scheduleQuery.flush();
    }
    return () => scheduleQuery.cancel();
  }, [scheduleQuery, trimmedText]);

  return query;
}
