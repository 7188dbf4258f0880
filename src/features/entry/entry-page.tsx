import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Entry, EntrySummary } from "@/core/lexicon/entry";
import { openContributionForm } from "@/src/features/contribute/open-contribution-form";
import { NoteEditor } from "@/src/features/notes/note-editor";
import { FavoriteButton } from "@/src/features/saved/favorite-button";
import { useRecordLookup } from "@/src/features/saved/use-record-lookup";
import { AppText } from "@/src/lib/components/app-text";
import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { ChipButton, ChipRow } from "@/src/lib/components/chip";
import { StackHeader } from "@/src/lib/components/header";
import { FooterBar, ScrollScreen } from "@/src/lib/components/screen";
import { SectionHeader } from "@/src/lib/components/section-header";
import { EntryExamples } from "./entry-examples";
import { EntryHeading } from "./entry-heading";
import { openEntry } from "./open-entry";
import { ShareEntryButton } from "./share-entry-button";

interface EntryPageProps {
  entry: Entry;
  synonyms: EntrySummary[];
}

export function EntryPage({ entry, synonyms }: EntryPageProps): ReactNode {
  const { t } = useTranslation();
  const recordLookup = useRecordLookup();
  const recordVisit = useEffectEvent(() => recordLookup({ query: entry.headword, direction: "zza_tr", entry }));
  useEffect(() => recordVisit(), []);

  const header = (
    <StackHeader>
      <ShareEntryButton entry={entry} />
      <FavoriteButton entry={entry} />
    </StackHeader>
  );
  return (
    <ScrollScreen background="surface" header={header} footer={<ContributionActions entryId={entry.id} />}>
      <EntryHeading entry={entry} />
      <SectionHeader title={t("entry.senses")} />
      {entry.senses.map((sense, index) => (
        <View key={sense} style={styles.sense}>
          <AppText variant="secondary" color="textMuted">
            {index + 1}
          </AppText>
          <AppText selectable variant="bodyLarge" style={styles.fill}>
            {sense}
          </AppText>
        </View>
      ))}
      {entry.examples.length > 0 && <EntryExamples entry={entry} />}
      {synonyms.length > 0 && (
        <>
          <SectionHeader title={t("entry.synonyms")} />
          <ChipRow>
            {synonyms.map(({ id, headword }) => (
              <ChipButton key={id} variant="zazakiStrong" label={headword} onPress={() => openEntry(id)} />
            ))}
          </ChipRow>
        </>
      )}
      <NoteEditor target={{ type: "entry", id: entry.id, title: entry.headword }} />
      {entry.sources.length > 0 && (
        <>
          <SectionHeader title={t("entry.sources")} />
          <AppText variant="secondary" color="textMuted">
            {entry.sources.join("\n")}
          </AppText>
        </>
      )}
      {entry.audioId === null && (
        <View style={styles.invitation}>
          <Banner tone="neutral" icon="microphone-outline" message={t("entry.noRecording")} />
        </View>
      )}
    </ScrollScreen>
  );
}

function ContributionActions({ entryId }: { entryId: string }): ReactNode {
  const { t } = useTranslation();
  const buttonProps = { variant: "tonal", isCompact: true, style: styles.action } as const;
  return (
    <FooterBar hasBorder>
      <View style={styles.actions}>
        <Button
          {...buttonProps}
          icon="pencil-outline"
          label={t("contribute.formTitle.correction")}
          onPress={() => openContributionForm({ kind: "correction", entryId })}
        />
        <Button
          {...buttonProps}
          icon="microphone-outline"
          label={t("contribute.formTitle.pronunciation")}
          onPress={() => openContributionForm({ kind: "pronunciation", entryId })}
        />
      </View>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sense: { flexDirection: "row", alignItems: "baseline", gap: 12 },
  invitation: { marginTop: "auto", paddingTop: 12 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1, maxWidth: "100%" },
});
