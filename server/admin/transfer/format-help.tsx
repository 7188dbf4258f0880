import type { ReactNode } from "react";
import { Card } from "@/server/admin/components/containers";
import { Table } from "@/server/admin/components/table";
import { useLanguage, useMessages } from "@/server/admin/localization";
import { getExportLabels } from "./field-messages";
import { TRANSFER_MESSAGES } from "./transfer-messages";

const EXAMPLE_ROWS = [
  { headword: "awe", turkish: "su", gender: "f", variants: "aw | owe", audio: "awe.wav" },
  { headword: "nan", turkish: "ekmek", gender: "m", variants: "non", audio: "nan.mp3" },
  { headword: "nan", turkish: "yemek", gender: "m", variants: "", audio: "" },
] as const;

export function FormatHelp(): ReactNode {
  const messages = useMessages(TRANSFER_MESSAGES);
  const { fields, wordTypes, genders } = getExportLabels(useLanguage());
  const headers = [fields.headword, fields.turkish, fields.type, fields.gender, fields.variants, fields.audio];
  return (
    <Card title={messages.formatTitle}>
      <Table label={messages.formatTitle} headers={headers}>
        {EXAMPLE_ROWS.map((row) => (
          <tr key={row.turkish} className="no-wrap">
            <td lang="zza">{row.headword}</td>
            <td lang="tr">{row.turkish}</td>
            <td>{wordTypes.noun}</td>
            <td>{genders[row.gender]}</td>
            <td lang="zza">{row.variants}</td>
            <td>{row.audio}</td>
          </tr>
        ))}
      </Table>
      <ul className="muted">
        {messages.formatRules.map((rule) => (
          <li key={rule}>{rule}</li>
        ))}
      </ul>
    </Card>
  );
}
