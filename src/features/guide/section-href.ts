import type { Href } from "expo-router";

/** The search match that a section scrolls to and highlights. */
export interface SectionMatch {
  blockIndex: number;
  query: string;
}

export function getSectionHref(sectionId: string, match?: SectionMatch): Href {
  return { pathname: "/guide/[sectionId]", params: { sectionId, ...match } };
}
