import { CsvError, parse } from "csv-parse/sync";
import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";
import { findFieldByHeader } from "./lexicon-fields";
import { LexiconFileError } from "./lexicon-file-error";
import { checkRowCount, hasText, HEADER_SEARCH_ROW_COUNT, type TableRow } from "./table";

// In order of preference: commas and semicolons also occur inside senses, and `|` inside lists.
const DELIMITERS = ["\t", ";", ",", "|"];
const LINE_BREAKS = /\r\n|\r|\n/g;
const DELIMITER_SAMPLE_LENGTH = 65_536;

/** Parses CSV or TSV `text`, whichever delimiter it uses. */
export function parseDelimitedText(fileName: string, text: string): TableRow[] {
  const rows: TableRow[] = [];
  let line = 1;

  function collectRow(cells: string[]): null {
    if (cells.some(containsFollowingRows)) {
      throw new LexiconFileError("unclosed_quote", fileName, { line });
    }
    if (hasText(cells)) {
      rows.push({ line, cells });
      checkRowCount(fileName, rows.length);
    }
    line += 1 + sumBy(cells, countLineBreaks);
    return null;
  }

  try {
    parse(text, {
      delimiter: selectDelimiter(text),
      record_delimiter: ["\r\n", "\n", "\r"],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      on_record: collectRow,
    });
  } catch (error) {
    throw error instanceof CsvError ? new LexiconFileError("unclosed_quote", fileName, { line }) : error;
  }
  return rows;
}

/** Prefers the delimiter that reveals the most known headers, then the one that occurs on the most lines. */
function selectDelimiter(text: string): string | undefined {
  const lines = text
    .slice(0, DELIMITER_SAMPLE_LENGTH)
    .split(LINE_BREAKS)
    .filter((line) => line.trim() !== "")
    .slice(0, HEADER_SEARCH_ROW_COUNT);
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = lines.map((line) => line.split(delimiter)).filter((cells) => cells.length > 1);
    const headerCount = Math.max(0, ...rows.map((cells) => cells.filter(findFieldByHeader).length));
    // One known header alone is more likely a sense, such as "ses" in "ses, seda".
    return { delimiter, headerCount: headerCount > 1 ? headerCount : 0, lineCount: rows.length };
  });
  return orderBy(candidates, ["headerCount", "lineCount"], ["desc", "desc"])[0]?.delimiter;
}

function countLineBreaks(cell: string): number {
  return cell.match(LINE_BREAKS)?.length ?? 0;
}

/** With `relax_quotes`, a stray opening quote extends its cell to the next quote, which may be rows later. */
function containsFollowingRows(cell: string): boolean {
  return (cell.startsWith('"') || cell.includes("\t")) && countLineBreaks(cell) > 0;
}
