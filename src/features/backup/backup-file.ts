import { z } from "zod";
import { CodedError } from "@/core/coded-error";
import { SEARCH_DIRECTIONS } from "@/core/search/search-types";
import { LANGUAGE_SETTINGS, THEME_SETTINGS } from "@/src/lib/data/setting-options";
import type { Settings } from "@/src/lib/data/settings";
import type { PickedFile } from "@/src/lib/services/sharing-service";
import { type PersonalData, personalDataSchema } from "./personal-data";

const BACKUP_FORMAT = "cekuye-backup";
/** Increment it when a released app could not restore a new file completely. */
const BACKUP_VERSION = 1;
/** A file is parsed in memory. This size holds over 300,000 favorites or history items. */
export const MAX_BACKUP_BYTES = 50_000_000;

export class BackupError extends CodedError<
  "too_large" | "unreadable" | "wrong_format" | "newer_version" | "invalid_data"
> {}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

/** Parsing drops every other key, which keeps the `deviceId` out of a backup and out of a restore. */
const backupSettingsSchema = z.object({
  direction: z.enum(SEARCH_DIRECTIONS),
  theme: z.enum(THEME_SETTINGS),
  language: z.enum(LANGUAGE_SETTINGS),
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
}) satisfies z.ZodType<Omit<Settings, "deviceId" | "reminderBlocked">>;

const backupSchema = z.object({ settings: backupSettingsSchema, data: personalDataSchema });

export type Backup = z.infer<typeof backupSchema>;

export function formatBackupFile(settings: Settings, data: PersonalData, createdAt: Date): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    settings: backupSettingsSchema.parse(settings),
    data,
  });
}

/** Rejects only with `BackupError`. Its message is logged, so it never quotes the file. */
export async function readBackupFile(file: PickedFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError("too_large", `Backup is too large: sizeBytes=${file.sizeBytes}, limit=${MAX_BACKUP_BYTES}`);
  }
  const json = await readJson(file);
  const header = headerSchema.safeParse(json).data;
  if (header === undefined) {
    throw new BackupError("wrong_format", `File has no valid header: expected format=${BACKUP_FORMAT}`);
  }
  if (header.version > BACKUP_VERSION) {
    throw new BackupError("newer_version", `Unsupported backup: version=${header.version}, latest=${BACKUP_VERSION}`);
  }
  const result = backupSchema.safeParse(json);
  if (!result.success) {
    throw new BackupError("invalid_data", `Invalid backup value: path=${result.error.issues[0]?.path.join(".") ?? ""}`);
  }
  return result.data;
}

async function readJson(file: PickedFile): Promise<unknown> {
  try {
    // `trim` removes a byte order mark, which JSON.parse rejects.
    return JSON.parse((await file.readText()).trim());
  } catch (cause) {
    throw new BackupError("unreadable", `File is not JSON text: sizeBytes=${file.sizeBytes}`, { cause });
  }
}
