import type { PropsWithChildren, ReactNode } from "react";
import { Button } from "@/server/admin/components/button";
import { Actions } from "@/server/admin/components/containers";
import { CheckboxField, SelectField } from "@/server/admin/components/fields";
import { Form } from "@/server/admin/components/form";
import { Table } from "@/server/admin/components/table";
import { useMessages } from "@/server/admin/localization";
import { LEXICON_FIELDS } from "@/server/import/lexicon-fields";
import { getExtension } from "@/server/import/read-tables";
import type { LexiconImport } from "@/server/import/staging/import-store";
import type { TableSample } from "@/server/import/staging/import-types";
import { TEXT_ENCODINGS } from "@/server/import/table";
import { FIELD_MESSAGES } from "./field-messages";
import { IMPORT_MESSAGES } from "./import-messages";
import { getImportPath } from "./transfer-paths";

/** `children` are further buttons. */
export function ImportSettingsForm({ upload, children }: PropsWithChildren<{ upload: LexiconImport }>): ReactNode {
  const messages = useMessages(IMPORT_MESSAGES);
  const { sample, settings } = upload;
  return (
    <Form action={getImportPath(upload.id, "settings")}>
      {sample !== null && (
        <>
          <ColumnTable sample={sample} />
          <CheckboxField name="noHeader" label={messages.noHeader} defaultChecked={!settings.hasHeader} />
        </>
      )}
      {getExtension(upload.fileName) !== ".xlsx" && (
        <SelectField
          name="encoding"
          label={messages.encoding}
          defaultValue={settings.encoding}
          options={TEXT_ENCODINGS.map((value) => ({ value, label: messages.encodings[value] }))}
        />
      )}
      <Actions>
        {children}
        <Button>{messages.preview}</Button>
      </Actions>
    </Form>
  );
}

function ColumnTable({ sample }: { sample: TableSample }): ReactNode {
  const messages = useMessages(IMPORT_MESSAGES);
  const { fields } = useMessages(FIELD_MESSAGES);
  return (
    <Table label={messages.settingsTitle} headers={messages.settingsHeaders}>
      {sample.columns.map(({ header, values, field: selectedField }, index) => {
        const name = header || messages.unnamedColumn(index + 1);
        return (
          <tr key={index}>
            <td>
              <strong>{name}</strong>
            </td>
            <td className="hint">{values.join(" · ")}</td>
            <td>
              <select className="column-select" name="fields" aria-label={name} defaultValue={selectedField ?? ""}>
                <option value="">{messages.ignoreColumn}</option>
                {LEXICON_FIELDS.map((field) => (
                  <option key={field} value={field}>
                    {fields[field]}
                  </option>
                ))}
              </select>
            </td>
          </tr>
        );
      })}
    </Table>
  );
}
