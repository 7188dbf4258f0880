import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";
import { countDaysBetween, type LocalDate, parseLocalDate } from "@/core/dates/local-date";
import { i18n } from "./i18n";

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Formats `value` with at most one decimal, in the interface language. */
export function formatNumber(value: number): string {
  return i18n.t("format.number", { value });
}

/** A no-break space keeps the number and its unit on one line. */
export function formatBytes(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${formatNumber(Math.ceil(byteCount / BYTES_PER_KILOBYTE))}\u00a0kB`
    : `${formatNumber(byteCount / BYTES_PER_MEGABYTE)}\u00a0MB`;
}

/** Formats `date` with a date-fns `pattern`, in the interface language. */
export function formatDate(date: LocalDate, pattern = "d MMMM yyyy"): string {
  return format(parseLocalDate(date), pattern, { locale: i18n.language === "en" ? enGB : tr });
}

/** Returns "Today", "Yesterday" or the date, with its year when that differs from the year of `today`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) {
    return i18n.t("common.today");
  }
  if (dayCount === 1) {
    return i18n.t("common.yesterday");
  }
  return date.slice(0, 4) === today.slice(0, 4) ? formatDate(date, "d MMMM") : formatDate(date);
}
