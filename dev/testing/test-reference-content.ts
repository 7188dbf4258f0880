import kebabCase from "lodash/kebabCase";
import starterCalendar from "@/content/calendar.json";
import type { CalendarContent, SpecialDay } from "@/core/calendar/calendar-content";
import type { DateRule } from "@/core/calendar/date-rule";
import type { GuideSection } from "@/core/guide/guide-section";

/** Returns the chapter "Adlar" (id `nouns`) with one section per title. A section's id is its title in kebab case. */
export function createGuide(bodiesByTitle: Record<string, string>): GuideSection[] {
  const chapter = { id: "nouns", parentId: null, order: 0, title: "Adlar", body: "" };
  const sections = Object.entries(bodiesByTitle).map(([title, body], order) => ({
    id: kebabCase(title),
    parentId: chapter.id,
    order,
    title,
    body,
  }));
  return [chapter, ...sections];
}

export function createSpecialDay(zazakiName: string, rule: DateRule, fields: Partial<SpecialDay> = {}): SpecialDay {
  return {
    id: kebabCase(zazakiName),
    zazakiName,
    turkishName: "Bayram",
    description: `${zazakiName} açıklaması.`,
    rule,
    isApproximate: false,
    ...fields,
  };
}

export function createCalendar(specialDays: SpecialDay[]): CalendarContent {
  return { ...starterCalendar, specialDays };
}
