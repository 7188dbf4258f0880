import { isExists } from "date-fns/isExists";
import { z } from "zod";

const LEAP_YEAR = 2024;

export const MAX_DAY_COUNT = 60;
// The 30th day exists only in some years, whatever the Hijri month.
export const MAX_HIJRI_DAY = 29;
export const WEEKS_OF_MONTH = ["first", "second", "third", "fourth", "last"] as const;
export const WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"] as const;

const monthSchema = z.int().min(1).max(12);
const dayCountSchema = z.int().min(1).max(MAX_DAY_COUNT);
const monthDaySchema = z
  .strictObject({ month: monthSchema, day: z.int() })
  .refine(({ month, day }) => isExists(LEAP_YEAR, month - 1, day), {
    path: ["day"],
    error: "The month has no such day",
  });

export const dateRuleSchema = z.discriminatedUnion("kind", [
  z.strictObject({ kind: z.literal("fixed"), date: monthDaySchema }),
  z.strictObject({ kind: z.literal("range"), start: monthDaySchema, end: monthDaySchema }),
  z.strictObject({
    kind: z.literal("weekday"),
    month: monthSchema,
    week: z.enum(WEEKS_OF_MONTH),
    weekday: z.enum(WEEKDAYS),
    dayCount: dayCountSchema,
  }),
  z.strictObject({
    kind: z.literal("hijri"),
    month: monthSchema,
    day: z.int().min(1).max(MAX_HIJRI_DAY),
    dayCount: dayCountSchema,
  }),
  z.strictObject({
    kind: z.literal("listed"),
    startDates: z.array(z.iso.date()).min(1).max(100),
    dayCount: dayCountSchema,
  }),
]);

/** Determines the dates of a special day in any year. Months count from 1. */
export type DateRule = z.infer<typeof dateRuleSchema>;
export type MonthDay = z.infer<typeof monthDaySchema>;
