import { Fragment, type ReactNode } from "react";
import { type GuideSection, listChildSections } from "@/core/guide/guide-section";
import { ADMIN_PATHS } from "@/server/admin/admin-paths";
import { Columns } from "@/server/admin/components/containers";
import { SelectField, TextAreaField, TextField } from "@/server/admin/components/fields";
import type { DocumentFormState } from "@/server/admin/documents/document-form-state";
import { DocumentPage } from "@/server/admin/documents/document-page";
import { useMessages } from "@/server/admin/localization";
import { GUIDE_MESSAGES } from "./guide-messages";
import { SectionPreview } from "./section-preview";
import type { StoredSection } from "./stored-sections";

const SYNTAX_EXAMPLES = [
  ["zazaki", "_dewe_"],
  ["highlight", "_çim**ê** kerge_"],
  ["strong", "**bitişik**"],
  ["heading", "## Örnekler"],
  ["example", "- _dewe ra_ = köyden"],
  ["contrast", "- Böyle yaz: _nêkena_\n- Böyle değil: _nê kena_"],
  ["table", "| Ad | Örnek |\n| --- | --- |\n| eril | _pird_ = köprü |"],
  ["note", "> Emin değilsen sözlüğe bak."],
] as const;

interface SectionPageProps {
  state: DocumentFormState<"guide_section">;
  guide: StoredSection[];
}

export function SectionPage({ state, guide }: SectionPageProps): ReactNode {
  const { status, stored, values, errors } = state;
  const messages = useMessages(GUIDE_MESSAGES);
  const isSection = values.parentId !== undefined;
  const chapterOptions = listChildSections(guide, null)
    .filter(({ id, isDeleted }) => !isDeleted || id === values.parentId)
    .map(({ id, title }) => ({ value: id, label: title }));

  // After a conflict, the editor needs the source of the saved version to copy from.
  function renderPreview(section: GuideSection): ReactNode {
    return status === "conflict" ? (
      <pre className="markdown-source">{`${section.title}\n\n${section.body}`}</pre>
    ) : (
      <SectionPreview section={section} />
    );
  }

  return (
    <DocumentPage
      title={stored?.content.title ?? (isSection ? messages.newSection : messages.newChapter)}
      listPath={ADMIN_PATHS.guide}
      state={state}
      renderPreview={renderPreview}
    >
      <Columns>
        <TextField name="title" label={messages.title} defaultValue={values.title} error={errors.title} />
        {isSection && (
          <SelectField
            name="parentId"
            label={messages.chapter}
            options={chapterOptions}
            defaultValue={values.parentId}
            error={errors.parentId}
          />
        )}
      </Columns>
      {isSection && (
        <>
          <TextAreaField
            zazaki
            name="body"
            className="markdown-source"
            rows={18}
            label={messages.body}
            defaultValue={values.body}
            error={errors.body}
          />
          <SyntaxHelp />
        </>
      )}
    </DocumentPage>
  );
}

function SyntaxHelp(): ReactNode {
  const { help } = useMessages(GUIDE_MESSAGES);
  return (
    <details>
      <summary>{help.title}</summary>
      <dl className="facts">
        {SYNTAX_EXAMPLES.map(([name, markdown]) => (
          <Fragment key={name}>
            <dt>{help[name]}</dt>
            <dd className="markdown-source">{markdown}</dd>
          </Fragment>
        ))}
      </dl>
    </details>
  );
}
