import { createContext, use } from "react";

export const LANGUAGES = ["tr", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

export const TONES = ["success", "warning", "error", "info"] as const;
export type Tone = (typeof TONES)[number];

export interface PageCounts {
  pendingCount: number;
  unpublishedCount: number;
}

/** The request state that every page can read. */
interface PageState {
  language: Language;
  csrfToken: string;
  editorName: string;
  path: string;
  /** Opens this page, or the start page after a POST, in the other language. */
  languageSwitchUrl: string;
  /** The result of the action that redirected to this page. */
  notice: { tone: Tone; text: string } | null;
  counts: PageCounts;
}

export const PageContext = createContext<PageState | null>(null);

export function usePageState(): PageState {
  const pageState = use(PageContext);
  if (pageState === null) {
    throw new Error("PageContext is missing: render pages with sendPage");
  }
  return pageState;
}
