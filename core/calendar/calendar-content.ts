import { z } from "zod";
import { createOptionalTextSchema, createRequiredTextSchema } from "@/core/api/text-schemas";
import { contentIdSchema } from "@/core/content-id";
import { dateRuleSchema } from "./date-rule";

const MAX_CALENDAR_LENGTHS = { calendarName: 30, specialDayName: 60, description: 1000 };

const calendarNameSchema = createRequiredTextSchema(MAX_CALENDAR_LENGTHS.calendarName);

export const calendarNamesSchema = z.strictObject({
  /** January first. */
  monthNames: z.array(calendarNameSchema).length(12),
  /** Monday first. */
  weekdayNames: z.array(calendarNameSchema).length(7),
});

export const specialDaySchema = z.strictObject({
  id: contentIdSchema,
  zazakiName: createOptionalTextSchema(MAX_CALENDAR_LENGTHS.specialDayName),
  turkishName: createRequiredTextSchema(MAX_CALENDAR_LENGTHS.specialDayName),
  description: createRequiredTextSchema(MAX_CALENDAR_LENGTHS.description),
  rule: dateRuleSchema,
  /** Makes the app say that the date differs between regions or sources. */
  isApproximate: z.boolean().default(false),
});

export const calendarContentSchema = calendarNamesSchema.extend({
  specialDays: z.array(specialDaySchema).superRefine((specialDays, context) => {
    for (const [index, { id }] of specialDays.entries()) {
      if (specialDays.findIndex((specialDay) => specialDay.id === id) < index) {
        context.addIssue({ code: "custom", path: [index, "id"], message: `Duplicate id "${id}"` });
      }
    }
  }),
});

export type CalendarNames = z.infer<typeof calendarNamesSchema>;
export type SpecialDay = z.infer<typeof specialDaySchema>;
/** The calendar as editors write it. */
export type CalendarContent = z.infer<typeof calendarContentSchema>;
