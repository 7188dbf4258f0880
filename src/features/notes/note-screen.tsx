import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { NotFoundScreen } from "@/src/features/shell/not-found-screen";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { navigateBack, StackHeader } from "@/src/lib/components/header";
import { FooterBar, Screen, ScrollScreen } from "@/src/lib/components/screen";
import { readPack } from "@/src/lib/data/pack-store";
import { type Runtime, useRuntime } from "@/src/lib/runtime";
import { type DescribedNote, describeNoteTargets } from "./describe-note-targets";
import { NoteEditor } from "./note-editor";
import { getNote, noteTargetTypeSchema } from "./note-queries";
import { RemovedNotice } from "./removed-notice";

const parametersSchema = z.object({ targetType: noteTargetTypeSchema, targetId: z.string() });

/** Edits an existing note, also when its entry or guide section is gone. */
export function NoteScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const parameters = useLocalSearchParams();
  // No write invalidates this key, so the editor stays when the user clears the text.
  const { data: note } = useQuery({
    queryKey: ["noteScreen", parameters],
    queryFn: () => findLinkedNote(runtime, parameters),
  });

  if (note === undefined) {
    return <Screen background="surface" header={<StackHeader />} />;
  }
  if (note === null) {
    return <NotFoundScreen />;
  }
  const { target, subtitle } = note;
  const footer = (
    <FooterBar hasBorder>
      <Button label={t("notes.done")} onPress={navigateBack} />
    </FooterBar>
  );
  return (
    <ScrollScreen background="surface" header={<StackHeader />} footer={footer}>
      <AppText role="heading" variant={target.type === "entry" ? "zazakiTitle" : "title"}>
        {target.title}
      </AppText>
      {subtitle === null ? <RemovedNotice type={target.type} /> : <AppText color="textMuted">{subtitle}</AppText>}
      <NoteEditor autoFocus target={target} />
    </ScrollScreen>
  );
}

async function findLinkedNote(
  { userDatabase, packStore }: Runtime,
  parameters: unknown,
): Promise<DescribedNote | null> {
  const link = parametersSchema.safeParse(parameters).data;
  const note = link === undefined ? null : await getNote(userDatabase, { type: link.targetType, id: link.targetId });
  if (note === null) {
    return null;
  }
  const [describedNote] = await readPack(packStore, (pack) => describeNoteTargets(pack, [note]));
  return describedNote ?? null;
}
