import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Entry } from "@/core/lexicon/entry";
import { formatGrammar } from "@/src/features/entry/format-grammar";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Headword } from "@/src/lib/components/headword";

interface EntryCardProps extends PropsWithChildren {
  headword: string;
  /** Null when a dictionary update has removed the entry of a draft. */
  entry: Entry | null;
}

/** The entry that a correction or pronunciation is for. */
export function EntryCard({ headword, entry, children }: EntryCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View>
        <Headword text={entry?.headword ?? headword} align="center" />
        {entry !== null && (
          <>
            <AppText color="textMuted" align="center">
              {entry.senses.join("; ")}
            </AppText>
            <AppText variant="italic" color="textMuted" align="center">
              {formatGrammar(entry, t)}
            </AppText>
          </>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, paddingVertical: 24 },
});
