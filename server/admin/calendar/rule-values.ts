import type { DateRule } from "@/core/calendar/date-rule";
import type { FieldTexts } from "@/server/admin/documents/document-form-state";

const DAY_FIRST_DATE = /^(\d{1,2})[./-](\d{1,2})[./-](\d{4})$/;

/** The form has the fields of every rule kind. Each is named by the kind and the path within the rule. */
export function getRuleValues(rule: DateRule): FieldTexts {
  switch (rule.kind) {
    case "fixed":
      return prefixFields("fixed.date", rule.date);
    case "range":
      return { ...prefixFields("range.start", rule.start), ...prefixFields("range.end", rule.end) };
    case "weekday":
    case "hijri":
      return prefixFields(rule.kind, rule);
    case "listed": {
      const startDates = rule.startDates.map((date) => date.split("-").reverse().join(".")).join("\n");
      return prefixFields("listed", { ...rule, startDates });
    }
  }
}

function prefixFields(prefix: string, fields: Record<string, string | number>): FieldTexts {
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [`${prefix}.${name}`, String(value)]));
}

/** Returns the input of `dateRuleSchema` from the fields of the selected kind. */
export function readRuleValues(values: FieldTexts): unknown {
  const { kind = "" } = values;
  const readText = (path: string): string => values[`${kind}.${path}`] ?? "";
  const readNumber = (path: string): number => Number(readText(path));
  const readMonthDay = (path: string): unknown => ({
    month: readNumber(`${path}.month`),
    day: readNumber(`${path}.day`),
  });
  const dayCount = readNumber("dayCount");

  switch (kind) {
    case "fixed":
      return { kind, date: readMonthDay("date") };
    case "range":
      return { kind, start: readMonthDay("start"), end: readMonthDay("end") };
    case "weekday":
      return { kind, month: readNumber("month"), week: readText("week"), weekday: readText("weekday"), dayCount };
    case "hijri":
      return { kind, month: readNumber("month"), day: readNumber("day"), dayCount };
    case "listed":
      return {
        kind,
        startDates: readText("startDates")
          .match(/[^\s,;]+/g)
          ?.map(toIsoDate),
        dayCount,
      };
    default:
      return { kind };
  }
}

/** Converts "21.3.2027" to "2027-03-21", and returns any other text unchanged. */
function toIsoDate(text: string): string {
  return text.replace(
    DAY_FIRST_DATE,
    (_match, day: string, month: string, year: string) => `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`,
  );
}
