import truncate from "lodash/truncate";
import type { ReactNode } from "react";
import { Table } from "@/server/admin/components/table";
import { EntryChanges } from "@/server/admin/entries/entry-changes";
import { useLanguage, useMessages } from "@/server/admin/localization";
import type { InvalidRow, ItemOutcome } from "@/server/import/staging/import-types";
import type { PreviewItem } from "@/server/import/staging/preview-store";
import { getExportLabels } from "./field-messages";
import { IMPORT_ERROR_MESSAGES } from "./import-error-messages";
import { IMPORT_MESSAGES } from "./import-messages";

const MAX_VALUE_LENGTH = 80;

export function PreviewItemTable({ outcome, items }: { outcome: ItemOutcome; items: PreviewItem[] }): ReactNode {
  const messages = useMessages(IMPORT_MESSAGES);
  const { fields, wordTypes, genders } = getExportLabels(useLanguage());
  const lastHeader = outcome === "changed" ? messages.change : fields.turkish;
  return (
    <Table
      label={messages.outcomes[outcome]}
      headers={[messages.line, fields.headword, fields.type, fields.gender, lastHeader]}
    >
      {items.map(({ line, before, after }) => (
        <tr key={after.id}>
          <td className="hint">{line}</td>
          <td>
            <strong lang="zza">{after.headword}</strong>
          </td>
          <td className="muted">{wordTypes[after.type]}</td>
          <td className="muted">{after.gender === "none" ? "–" : genders[after.gender]}</td>
          <td>{before === null ? after.senses.join("; ") : <EntryChanges before={before} after={after} />}</td>
        </tr>
      ))}
    </Table>
  );
}

/** A row names its table when that is not simply the uploaded file: a sheet, or the table in a zip. */
export function InvalidRowTable({ fileName, rows }: { fileName: string; rows: InvalidRow[] }): ReactNode {
  const messages = useMessages(IMPORT_MESSAGES);
  const { causes } = useMessages(IMPORT_ERROR_MESSAGES);
  return (
    <Table label={messages.outcomes.invalid} headers={messages.invalidRowHeaders}>
      {rows.map(({ tableName, line, column, value, code }, index) => (
        <tr key={index}>
          <td className="hint">{tableName === fileName ? line : `${tableName}: ${line}`}</td>
          <td>{column}</td>
          <td>
            {value === "" ? (
              <em className="muted">{messages.emptyCell}</em>
            ) : (
              <strong>{truncate(value, { length: MAX_VALUE_LENGTH })}</strong>
            )}
          </td>
          <td>{causes[code]}</td>
        </tr>
      ))}
    </Table>
  );
}
