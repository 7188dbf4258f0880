import { mdiArrowDown, mdiArrowUp, mdiPlus, mdiSpellcheck } from "@mdi/js";
import type { ReactNode } from "react";
import { listChildSections } from "@/core/guide/guide-section";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { Button, ButtonLink } from "@/server/admin/components/button";
import { EmptyState } from "@/server/admin/components/empty-state";
import { Form } from "@/server/admin/components/form";
import { Notice } from "@/server/admin/components/notice";
import { Page } from "@/server/admin/components/page";
import { DeletedDocuments, LastChange } from "@/server/admin/documents/document-list-parts";
import { DOCUMENT_MESSAGES } from "@/server/admin/documents/document-messages";
import { getActionUrl, getDocumentUrl, getNewDocumentUrl } from "@/server/admin/documents/document-urls";
import { useMessages } from "@/server/admin/localization";
import { GUIDE_MESSAGES } from "./guide-messages";
import { MOVE_OFFSETS, type StoredSection } from "./stored-sections";

const MOVE_BUTTONS = [
  { direction: "up", icon: mdiArrowUp },
  { direction: "down", icon: mdiArrowDown },
] as const;

export function GuideListPage({ guide }: { guide: StoredSection[] }): ReactNode {
  const messages = useMessages(GUIDE_MESSAGES);
  const { sections } = useMessages(COMMON_MESSAGES);
  const { loadContent } = useMessages(DOCUMENT_MESSAGES);
  const activeGuide = guide.filter((section) => !section.isDeleted);
  const chapters = listChildSections(guide, null).filter(
    ({ id, isDeleted }) => !isDeleted || listChildSections(activeGuide, id).length > 0,
  );
  const newChapterButton = (
    <ButtonLink variant="primary" icon={mdiPlus} href={getNewDocumentUrl(ADMIN_PATHS.guide)}>
      {messages.newChapter}
    </ButtonLink>
  );
  return (
    <Page title={sections.guide} actions={newChapterButton}>
      {chapters.length === 0 && (
        <EmptyState icon={mdiSpellcheck} title={messages.emptyTitle} description={messages.emptyDescription}>
          <ButtonLink href={ADMIN_PATHS.transfer}>{loadContent}</ButtonLink>
        </EmptyState>
      )}
      {chapters.map((chapter) => (
        <ChapterCard key={chapter.id} chapter={chapter} activeGuide={activeGuide} />
      ))}
      <DeletedDocuments listPath={ADMIN_PATHS.guide} documents={guide.filter((section) => section.isDeleted)} />
    </Page>
  );
}

function ChapterCard({ chapter, activeGuide }: { chapter: StoredSection; activeGuide: StoredSection[] }): ReactNode {
  const messages = useMessages(GUIDE_MESSAGES);
  return (
    <section className="chapter-card">
      <header id={getRowId(chapter.id)}>
        <h2>
          <a href={getDocumentUrl(ADMIN_PATHS.guide, chapter.id)}>{chapter.title}</a>
        </h2>
        {!chapter.isDeleted && <MoveButtons section={chapter} activeGuide={activeGuide} />}
      </header>
      {chapter.isDeleted && <Notice tone="warning">{messages.deletedChapter}</Notice>}
      <ol>
        {listChildSections(activeGuide, chapter.id).map((section) => (
          <li key={section.id} id={getRowId(section.id)}>
            <p>
              <a href={getDocumentUrl(ADMIN_PATHS.guide, section.id)}>{section.title}</a>
              <LastChange change={section} />
            </p>
            <MoveButtons section={section} activeGuide={activeGuide} />
          </li>
        ))}
      </ol>
      <footer>
        <ButtonLink
          variant="plain"
          icon={mdiPlus}
          href={getNewDocumentUrl(ADMIN_PATHS.guide, { parentId: chapter.id })}
        >
          {messages.addSection}
        </ButtonLink>
      </footer>
    </section>
  );
}

function MoveButtons({ section, activeGuide }: { section: StoredSection; activeGuide: StoredSection[] }): ReactNode {
  const { move } = useMessages(GUIDE_MESSAGES);
  const siblings = listChildSections(activeGuide, section.parentId);
  return MOVE_BUTTONS.map(({ direction, icon }) => (
    <Form key={direction} action={getActionUrl(ADMIN_PATHS.guide, section, `move-${direction}`)}>
      <Button
        variant="plain"
        icon={icon}
        aria-label={move[direction](section.title)}
        disabled={siblings[siblings.indexOf(section) + MOVE_OFFSETS[direction]] === undefined}
      />
    </Form>
  ));
}

/** Returns the URL fragment that scrolls the list to a chapter or section. */
export function getRowId(sectionId: string): string {
  return `row-${sectionId}`;
}
