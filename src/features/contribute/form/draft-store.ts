import type { Submission } from "@/src/features/contribute/queue/submission";
import { insertSubmission } from "@/src/features/contribute/queue/submission-store";
import type { SqlExecutor, UserDatabase } from "@/src/lib/data/user-database";
import type { FormParameters, FormValues } from "./form-values";

/** The unsubmitted content of the form that `parameters` open. */
export interface Draft {
  parameters: FormParameters;
  values: FormValues;
}

interface DraftRow {
  draftJson: string;
}

export function getDraftKey({ kind, entryId, headword, headwordLanguage }: FormParameters): string {
  return JSON.stringify([kind, entryId, headword, headwordLanguage]);
}

export async function findDraft(database: SqlExecutor, parameters: FormParameters): Promise<Draft | null> {
  const sql = "SELECT draftJson FROM contributionDraft WHERE key = ?";
  const row = await database.getFirstAsync<DraftRow>(sql, [getDraftKey(parameters)]);
  return row === null ? null : parseRow(row);
}

/** Returns the most recently edited first. */
export async function listDrafts(database: SqlExecutor): Promise<Draft[]> {
  const rows = await database.getAllAsync<DraftRow>("SELECT draftJson FROM contributionDraft ORDER BY rowid DESC", []);
  return rows.map(parseRow);
}

export async function saveDraft(database: SqlExecutor, draft: Draft): Promise<void> {
  await database.runAsync("INSERT OR REPLACE INTO contributionDraft (key, draftJson, recordingPath) VALUES (?, ?, ?)", [
    getDraftKey(draft.parameters),
    JSON.stringify(draft),
    draft.values.recording?.path ?? null,
  ]);
}

export async function deleteDraft(database: SqlExecutor, parameters: FormParameters): Promise<void> {
  await database.runAsync("DELETE FROM contributionDraft WHERE key = ?", [getDraftKey(parameters)]);
}

/** Replaces a draft by `submission` in one transaction, so that termination leaves exactly one of them. */
export function submitDraft(database: UserDatabase, parameters: FormParameters, submission: Submission): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await insertSubmission(transaction, submission);
    await deleteDraft(transaction, parameters);
  });
}

function parseRow({ draftJson }: DraftRow): Draft {
  return JSON.parse(draftJson) as Draft;
}
