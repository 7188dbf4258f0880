import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { type LocalDate, toLocalDate } from "@/core/dates/local-date";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Chip } from "@/src/lib/components/chip";
import { IconButton } from "@/src/lib/components/icon-button";
import { Touchable } from "@/src/lib/components/touchable";
import { formatRelativeDate } from "@/src/lib/i18n/format";
import type { DescribedNote } from "./describe-note-targets";
import { openNote, openNoteTarget } from "./note-navigation";

interface NoteCardProps {
  note: DescribedNote;
  today: LocalDate;
  onDelete: () => void;
}

export function NoteCard({ note, today, onDelete }: NoteCardProps): ReactNode {
  const { target, subtitle, text, updatedAt } = note;
  const { type, title } = target;
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openNoteTarget(target)} style={styles.link}>
        <View style={styles.titleLine}>
          <AppText variant={type === "entry" ? "listHeadword" : "bodyStrong"} style={styles.title}>
            {title}
          </AppText>
          {subtitle === null ? (
            <Chip tone="warning" label={t(`notes.removed.${type}`)} />
          ) : (
            <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.title}>
              {type === "entry" ? subtitle : t("learn.guide.title")}
            </AppText>
          )}
        </View>
        <AppText numberOfLines={4}>{text.trim()}</AppText>
      </Touchable>
      <View style={styles.footer}>
        <AppText variant="secondary" color="textMuted" style={styles.date}>
          {formatRelativeDate(toLocalDate(new Date(updatedAt)), today)}
        </AppText>
        <IconButton icon="pencil-outline" label={t("notes.edit", { title })} onPress={() => openNote(target)} />
        <IconButton icon="trash-can-outline" label={t("notes.delete", { title })} onPress={onDelete} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginTop: 12 },
  link: { gap: 6, paddingHorizontal: 16, paddingTop: 12 },
  titleLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  title: { flexShrink: 1 },
  footer: { flexDirection: "row", alignItems: "center", paddingLeft: 16, paddingRight: 4 },
  date: { flex: 1 },
});
