import { CodedError } from "@/core/coded-error";

const CAUSES = {
  unsupported_format: "the file extension is not .csv, .tsv, .txt or .xlsx",
  file_too_large: "the file exceeds the size limit",
  too_many_rows: "the table exceeds the row limit",
  invalid_encoding: "the bytes are not valid in the selected encoding; save the file as UTF-8 or pass --encoding",
  unclosed_quote: "a quoted cell has no closing quote",
  invalid_workbook: "the file is not a readable XLSX workbook",
  no_rows: "the file has no data rows",
  missing_column: "no header matches a required or mapped column; rename it or pass --column FIELD=HEADER",
  duplicate_column: "several headers match one field; rename one or pass --column FIELD=HEADER",
  ambiguous_gender: "the gender codes do not identify one pair of m/f, m/n or e/d; write masculine and feminine",
  invalid_archive: "the file is not a readable zip archive",
  archive_table_count: "the archive does not contain exactly one table",
};

export type LexiconFileErrorCode = keyof typeof CAUSES;

export interface LexiconFileErrorDetails {
  line?: number;
  value?: string;
}

/** A fault that prevents reading any row of a file. */
export class LexiconFileError extends CodedError<LexiconFileErrorCode> {
  readonly details: LexiconFileErrorDetails;

  constructor(code: LexiconFileErrorCode, fileName: string, details: LexiconFileErrorDetails = {}) {
    const location = details.line === undefined ? fileName : `${fileName}:${details.line}`;
    const value = details.value === undefined ? "" : ` value=${JSON.stringify(details.value)}:`;
    super(code, `${location}:${value} ${CAUSES[code]}`);
    this.details = details;
  }
}
