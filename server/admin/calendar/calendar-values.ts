import range from "lodash/range";
import { getFieldIssueCode } from "@/core/api/text-schemas";
import {
  type CalendarNames,
  calendarNamesSchema,
  type SpecialDay,
  specialDaySchema,
} from "@/core/calendar/calendar-content";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import type { FieldTexts, ParsedForm } from "@/server/admin/documents/document-form-state";
import { describeIssues } from "@/server/admin/documents/document-messages";
import type { Language } from "@/server/admin/page-context";
import { CALENDAR_MESSAGES } from "./calendar-messages";
import { getRuleValues, readRuleValues } from "./rule-values";

export function getSpecialDayValues({
  zazakiName,
  turkishName,
  description,
  rule,
  isApproximate,
}: SpecialDay): FieldTexts {
  return {
    zazakiName: zazakiName ?? "",
    turkishName,
    description,
    isApproximate: isApproximate ? "on" : undefined,
    kind: rule.kind,
    ...getRuleValues(rule),
  };
}

export function parseSpecialDayValues(id: string, values: FieldTexts, language: Language): ParsedForm<"special_day"> {
  const { zazakiName, turkishName, description, kind } = values;
  const isApproximate = values.isApproximate !== undefined;
  const rule = readRuleValues(values);
  const { data, error } = specialDaySchema.safeParse({ id, zazakiName, turkishName, description, rule, isApproximate });

  const errors = describeIssues(error, language);
  // The other fields of a rule are lists of valid options.
  for (const { path } of error?.issues ?? []) {
    if (path.includes("startDates")) {
      errors["listed.startDates"] = CALENDAR_MESSAGES[language].invalidDates;
    } else if (path.includes("day")) {
      errors[[kind, ...path.slice(1)].join(".")] = CALENDAR_MESSAGES[language].noSuchDay;
    }
  }
  return { content: data, errors };
}

/** The fields are named by list and index, such as `monthNames.0`. */
export function getNameValues(names: CalendarNames): FieldTexts {
  const fields = Object.entries(names).flatMap(([listName, list]) =>
    list.map((name, index) => [`${listName}.${index}`, name] as const),
  );
  return Object.fromEntries(fields);
}

export function parseNameValues(values: FieldTexts, language: Language): ParsedForm<"calendar_names"> {
  const { data, error } = calendarNamesSchema.safeParse({
    monthNames: range(12).map((index) => values[`monthNames.${index}`]),
    weekdayNames: range(7).map((index) => values[`weekdayNames.${index}`]),
  });
  const errors: FieldTexts = {};
  for (const { path, message } of error?.issues ?? []) {
    errors[path.join(".")] = COMMON_MESSAGES[language].fieldIssues[getFieldIssueCode(message)];
  }
  return { content: data, errors };
}
