import { useEffect, useState } from "react";
import { type LocalDate, toLocalDate } from "@/core/dates/local-date";
import { useAppStateChange } from "./use-app-state-change";

// Polling also follows a change of the clock or time zone, which one timer set for midnight would miss.
const POLL_INTERVAL_MS = 1000;

/** Returns the local date, and renders again when it changes. */
export function useToday(): LocalDate {
  const [today, setToday] = useState(getToday);
  useAppStateChange(() => setToday(getToday()));
  useEffect(() => {
    const timer = setInterval(() => setToday(getToday()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return today;
}

function getToday(): LocalDate {
  return toLocalDate(new Date());
}
