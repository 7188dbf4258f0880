import { type CalendarContent, calendarContentSchema } from "@/core/calendar/calendar-content";
import { readContentFile } from "./read-content-file";

export function readCalendar(filePath: string): Promise<CalendarContent> {
  return readContentFile(filePath, (text) => calendarContentSchema.parse(JSON.parse(text)));
}
