import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Entry } from "@/core/lexicon/entry";
import { IconButton } from "@/src/lib/components/icon-button";
import { useRuntime } from "@/src/lib/runtime";
import { showFailure } from "@/src/lib/snackbar-store";
import { formatGrammar } from "./format-grammar";

export function ShareEntryButton({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useRuntime().services;
  return (
    <IconButton
      icon="share-variant-outline"
      label={t("common.share")}
      onPress={() => void sharing.shareText(formatEntryText(entry, t)).catch(showFailure)}
    />
  );
}

function formatEntryText(entry: Entry, t: TFunction): string {
  const grammar = formatGrammar(entry, t);
  return [
    grammar === "" ? entry.headword : `${entry.headword} (${grammar})`,
    ...entry.senses.map((sense, index) => `${index + 1}. ${sense}`),
    ...entry.examples.map((example) => `${example.zazaki} – ${example.turkish}`),
    "",
    `${t("common.appName")}, ${t("common.appSubtitle")}`,
    `cekuye://entry/${encodeURIComponent(entry.id)}`,
  ].join("\n");
}
