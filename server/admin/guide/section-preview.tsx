import { mdiCheck, mdiClose, mdiInformationOutline } from "@mdi/js";
import type { ReactNode } from "react";
import type { GuideBlock, TableBlock, TranslatedText } from "@/core/guide/guide-blocks";
import type { GuideSection } from "@/core/guide/guide-section";
import { joinSpanTexts, type Span } from "@/core/guide/spans";
import { Icon } from "@/server/admin/components/icon";
import { Table } from "@/server/admin/components/table";
import { parseGuideMarkdown } from "@/server/content/markdown/parse-guide-markdown";

/** Renders the same blocks as the app, as HTML. */
export function SectionPreview({ section }: { section: GuideSection }): ReactNode {
  return (
    <article lang="tr" className="guide-preview">
      <h3>{section.title}</h3>
      {parseGuideMarkdown(section.body).map((block, index) => (
        <BlockPreview key={index} block={block} />
      ))}
    </article>
  );
}

function BlockPreview({ block }: { block: GuideBlock }): ReactNode {
  switch (block.type) {
    case "heading":
      return <h4>{renderSpans(block.spans)}</h4>;
    case "paragraph":
      return <p>{renderSpans(block.spans)}</p>;
    case "listItem":
      return (
        <p className="list-item">
          <b>{block.marker}</b>
          <span>{renderSpans(block.spans)}</span>
        </p>
      );
    case "note":
      return (
        <div className="notice tone-warning">
          <Icon path={mdiInformationOutline} />
          <div>{renderSpans(block.spans)}</div>
        </div>
      );
    case "examples":
      return (
        <div className="examples">
          {block.examples.map((example, index) => (
            <p key={index}>{renderTranslatedText(example)}</p>
          ))}
        </div>
      );
    case "contrast":
      return (
        <div className="contrast">
          <p className="tone-success">
            <b>
              <Icon path={mdiCheck} /> Böyle yaz
            </b>
            {renderSpans(block.recommended)}
          </p>
          <p className="tone-error">
            <b>
              <Icon path={mdiClose} /> Böyle değil
            </b>
            {renderSpans(block.discouraged)}
          </p>
        </div>
      );
    case "table":
      return <TablePreview {...block} />;
  }
}

function TablePreview({ headers, rows }: TableBlock): ReactNode {
  return (
    <Table label={headers.map(joinSpanTexts).join(", ")} headers={headers.map(renderSpans)}>
      {rows.map((row, rowIndex) => (
        <tr key={rowIndex}>
          {row.map((cell, columnIndex) => (
            <td key={columnIndex}>{renderTranslatedText(cell)}</td>
          ))}
        </tr>
      ))}
    </Table>
  );
}

function renderTranslatedText({ text, translation }: TranslatedText): ReactNode {
  return (
    <>
      {renderSpans(text)} <span className="hint">{renderSpans(translation)}</span>
    </>
  );
}

function renderSpans(spans: Span[]): ReactNode {
  return spans.map(({ text, isZazaki, isStrong }, index) => (
    <span key={index} lang={isZazaki ? "zza" : undefined}>
      {isStrong ? <strong>{text}</strong> : text}
    </span>
  ));
}
