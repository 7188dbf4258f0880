import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoteEditor } from "@/src/features/notes/note-editor";
import { RemovedNotice } from "@/src/features/notes/removed-notice";
import { NotFoundScreen } from "@/src/features/shell/not-found-screen";
import { Button } from "@/src/lib/components/button";
import { StackHeader } from "@/src/lib/components/header";
import { Headword } from "@/src/lib/components/headword";
import { FooterBar, Screen, ScrollScreen } from "@/src/lib/components/screen";
import { useSetting } from "@/src/lib/hooks/use-setting";
import { useRuntime } from "@/src/lib/runtime";
import { FavoriteButton } from "./favorite-button";
import { findStoredHeadword } from "./find-stored-headword";

/** The page of an `entryId` that the installed pack lacks. */
export function RemovedEntryScreen({ entryId }: { entryId: string }): ReactNode {
  const { userDatabase } = useRuntime();
  // No write invalidates this key, so the page stays when the user removes the favorite or clears the note.
  const { data: headword } = useQuery({
    queryKey: ["storedHeadword", entryId],
    queryFn: () => findStoredHeadword(userDatabase, entryId),
  });

  if (headword === undefined) {
    return <Screen background="surface" header={<StackHeader />} />;
  }
  return headword === null ? <NotFoundScreen /> : <RemovedEntryPage id={entryId} headword={headword} />;
}

function RemovedEntryPage({ id, headword }: { id: string; headword: string }): ReactNode {
  const { t } = useTranslation();
  const [, setDirection] = useSetting("direction");

  function searchHeadword(): void {
    setDirection("zza_tr");
    router.dismissTo({ pathname: "/", params: { query: headword } });
  }

  const header = (
    <StackHeader>
      <FavoriteButton entry={{ id, headword }} />
    </StackHeader>
  );
  const footer = (
    <FooterBar hasBorder>
      <Button variant="tonal" icon="magnify" label={t("saved.searchSimilar")} onPress={searchHeadword} />
    </FooterBar>
  );
  return (
    <ScrollScreen background="surface" header={header} footer={footer}>
      <Headword role="heading" text={headword} />
      <RemovedNotice type="entry" />
      <NoteEditor target={{ type: "entry", id, title: headword }} />
    </ScrollScreen>
  );
}
