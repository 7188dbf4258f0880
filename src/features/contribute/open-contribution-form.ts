import { router } from "expo-router";

type ContributionPrefill =
  | { kind: "missing"; headword: string; headwordLanguage: "zza" | "tr" }
  | { kind: "correction" | "pronunciation"; entryId: string };

export function openContributionForm(prefill: ContributionPrefill): void {
  router.push({ pathname: "/contribution/[kind]", params: prefill });
}
