import { z } from "zod";
import { createOptionalTextSchema, createRequiredTextSchema } from "./text-schemas";

export const CONTRIBUTIONS_PATH = "/contributions";
export const DELETION_PATH = "/deletion";

/** The part names of a multipart submission: the JSON of `contributionSchema`, and the recording. */
export const CONTRIBUTION_PART_NAME = "contribution";
export const RECORDING_PART_NAME = "audio";

export const CONTRIBUTION_KINDS = ["new_word", "pronunciation", "missing", "correction", "contact"] as const;
export type ContributionKind = (typeof CONTRIBUTION_KINDS)[number];

/** The number of contributions that the server stores from one device in any 24 hours. */
export const DAILY_CONTRIBUTION_LIMIT = 20;
export const MAX_FIELD_LENGTHS = { headword: 60, turkish: 200, example: 500, subject: 100, message: 1000 } as const;
export const RECORDING_LIMITS = { minDurationMs: 1000, maxDurationMs: 10_000, maxSizeBytes: 1024 * 1024 } as const;

const MAX_ENTRY_ID_LENGTH = 100;

const uuidSchema = z.guid("invalid").toLowerCase();

const optionalFieldsSchema = z.object({
  entryId: createOptionalTextSchema(MAX_ENTRY_ID_LENGTH),
  headword: createOptionalTextSchema(MAX_FIELD_LENGTHS.headword),
  /** `tr` when a missing word is reported from the Turkish search direction. */
  headwordLanguage: z.enum(["zza", "tr"], "invalid").default("zza"),
  turkish: createOptionalTextSchema(MAX_FIELD_LENGTHS.turkish),
  example: createOptionalTextSchema(MAX_FIELD_LENGTHS.example),
  subject: createOptionalTextSchema(MAX_FIELD_LENGTHS.subject),
  message: createOptionalTextSchema(MAX_FIELD_LENGTHS.message),
});
type OptionalFields = z.output<typeof optionalFieldsSchema>;

/** What a contributor fills in. Every kind has every field; the kind decides which are required. */
export const contributionFieldsSchema = z.discriminatedUnion(
  "kind",
  [
    optionalFieldsSchema.extend({
      kind: z.literal(["new_word", "missing"]),
      headword: createRequiredTextSchema(MAX_FIELD_LENGTHS.headword),
    }),
    optionalFieldsSchema
      .extend({ kind: z.literal("pronunciation") })
      .refine(hasEntryReference, { path: ["headword"], error: "required" }),
    optionalFieldsSchema
      .extend({ kind: z.literal("correction") })
      .refine(hasEntryReference, { path: ["headword"], error: "required" })
      .refine(hasCorrectionText, { path: ["message"], error: "required" }),
    optionalFieldsSchema.extend({
      kind: z.literal("contact"),
      message: createRequiredTextSchema(MAX_FIELD_LENGTHS.message),
    }),
  ],
  "invalid",
);
export type ContributionFields = z.output<typeof contributionFieldsSchema>;

/** The body of `POST /contributions`. Unknown keys, such as the app's `status` and `attempts`, are dropped. */
export const contributionSchema = z.object({ id: uuidSchema, deviceId: uuidSchema }).and(contributionFieldsSchema);
export type Contribution = z.output<typeof contributionSchema>;

/** The reply of `POST /contributions` and `GET /contributions/{id}`. */
export const statusReplySchema = z.object({ id: uuidSchema, status: z.enum(["sent", "accepted", "rejected"]) });
export type StatusReply = z.output<typeof statusReplySchema>;
export type ReviewStatus = StatusReply["status"];

/** The body of `POST /deletion`. */
export const deletionRequestSchema = z.object({ deviceId: uuidSchema });

/** The reply of `POST /deletion`. It distinguishes the server's confirmation from a captive portal's status 200. */
export const deletionReplySchema = z.object({ deletedCount: z.int().nonnegative() });
export type DeletionReply = z.output<typeof deletionReplySchema>;

function hasEntryReference({ entryId, headword }: OptionalFields): boolean {
  return entryId !== null || headword !== null;
}

function hasCorrectionText({ turkish, example, message }: OptionalFields): boolean {
  return turkish !== null || example !== null || message !== null;
}
