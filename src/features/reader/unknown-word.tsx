import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { EntrySummary } from "@/core/lexicon/entry";
import { openContributionForm } from "@/src/features/contribute/open-contribution-form";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { usePackQuery } from "@/src/lib/hooks/use-pack";
import { CandidateList } from "./candidate-list";
import { findNearestSpellings } from "./find-nearest-spellings";

interface UnknownWordProps {
  text: string;
  onSelectEntry: (entry: EntrySummary) => void;
  onClose: () => void;
}

export function UnknownWord({ text, onSelectEntry, onClose }: UnknownWordProps): ReactNode {
  const { t } = useTranslation();
  const nearestEntries = usePackQuery(["nearestSpellings", text], (pack) => findNearestSpellings(pack, text));

  function reportWord(): void {
    onClose();
    openContributionForm({ kind: "missing", headword: text, headwordLanguage: "zza" });
  }

  return (
    <>
      <AppText role="heading" variant="zazakiTitle">
        {text}
      </AppText>
      <AppText color="textMuted">{t("reader.unknownWord")}</AppText>
      <CandidateList title={t("search.section.near")} entries={nearestEntries ?? []} onSelect={onSelectEntry} />
      <Button variant="tonal" label={t("search.reportMissing")} onPress={reportWord} />
    </>
  );
}
