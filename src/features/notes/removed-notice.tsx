import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/lib/components/app-text";
import { Chip, ChipRow } from "@/src/lib/components/chip";
import type { NoteTarget } from "./note-queries";

/** Explains that the installed pack lacks an entry or guide section that the user's data refers to. */
export function RemovedNotice({ type }: Pick<NoteTarget, "type">): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChipRow>
        <Chip tone="warning" icon="book-remove-outline" label={t(`notes.removed.${type}`)} />
      </ChipRow>
      <AppText color="textMuted">{t(`notes.removedMessage.${type}`)}</AppText>
    </>
  );
}
