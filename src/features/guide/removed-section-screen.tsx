import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoteEditor } from "@/src/features/notes/note-editor";
import { getNote } from "@/src/features/notes/note-queries";
import { RemovedNotice } from "@/src/features/notes/removed-notice";
import { NotFoundScreen } from "@/src/features/shell/not-found-screen";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { StackHeader } from "@/src/lib/components/header";
import { FooterBar, Screen, ScrollScreen } from "@/src/lib/components/screen";
import type { SqlExecutor } from "@/src/lib/data/user-database";
import { useRuntime } from "@/src/lib/runtime";
import { BookmarkButton } from "./bookmark-button";
import { listBookmarks } from "./bookmark-queries";

/** The page of a `sectionId` that the installed pack lacks. */
export function RemovedSectionScreen({ sectionId }: { sectionId: string }): ReactNode {
  const { t } = useTranslation();
  const { userDatabase } = useRuntime();
  // No write invalidates this key, so the page stays when the user removes the bookmark or clears the note.
  const { data: title } = useQuery({
    queryKey: ["storedSectionTitle", sectionId],
    queryFn: () => findStoredTitle(userDatabase, sectionId),
  });

  if (title === undefined) {
    return <Screen background="surface" header={<StackHeader />} />;
  }
  if (title === null) {
    return <NotFoundScreen />;
  }
  const header = (
    <StackHeader>
      <BookmarkButton sectionId={sectionId} title={title} />
    </StackHeader>
  );
  const footer = (
    <FooterBar hasBorder>
      <Button variant="tonal" label={t("guide.openGuide")} onPress={() => router.dismissTo("/guide")} />
    </FooterBar>
  );
  return (
    <ScrollScreen background="surface" header={header} footer={footer}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <RemovedNotice type="guideSection" />
      <NoteEditor target={{ type: "guideSection", id: sectionId, title }} />
    </ScrollScreen>
  );
}

/** Returns the title that the section's bookmark or note recorded, or null when the user has neither. */
async function findStoredTitle(database: SqlExecutor, sectionId: string): Promise<string | null> {
  const bookmark = (await listBookmarks(database)).find((candidate) => candidate.sectionId === sectionId);
  const note = await getNote(database, { type: "guideSection", id: sectionId });
  return bookmark?.title ?? note?.target.title ?? null;
}
