import { z } from "zod";
import {
  CONTRIBUTION_KINDS,
  contributionFieldsSchema,
  type ContributionKind,
  MAX_FIELD_LENGTHS,
} from "@/core/api/contribution";

export const HEADWORD_LANGUAGES = ["zza", "tr"] as const;
export const TEXT_FIELD_NAMES = ["headword", "subject", "turkish", "example", "message"] as const;
export type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

/** The parameters of `/contribution/[kind]`. Each distinct value has its own draft. */
export const formParametersSchema = z.object({
  kind: z.enum(CONTRIBUTION_KINDS),
  entryId: z.string().optional(),
  headword: z.string().optional(),
  headwordLanguage: z.enum(HEADWORD_LANGUAGES).optional(),
});
export type FormParameters = z.output<typeof formParametersSchema>;

const recordingSchema = z.object({
  path: z.string(),
  durationMs: z.number(),
  /** The input level of each bar of the waveform, from 0 to 1. */
  levels: z.array(z.number()),
});
export type Recording = z.output<typeof recordingSchema>;

const formValuesSchema = formParametersSchema.required({ headword: true, headwordLanguage: true }).extend({
  subject: z.string(),
  turkish: z.string(),
  example: z.string(),
  message: z.string(),
  recording: recordingSchema.nullable(),
});
export type FormValues = z.output<typeof formValuesSchema>;

/** Validates a form with the server's rules. */
export const formSchema = formValuesSchema.transform(toContributionInput).pipe(contributionFieldsSchema);

/** The server refuses a pronunciation without audio, so one that is described in writing is sent as a correction. */
function toContributionInput({ recording, ...fields }: FormValues): z.input<typeof contributionFieldsSchema> {
  return fields.kind === "pronunciation" && recording === null ? { ...fields, kind: "correction" } : fields;
}

export function requiresEntry(kind: ContributionKind): kind is "correction" | "pronunciation" {
  return kind === "correction" || kind === "pronunciation";
}

/** `entryHeadword` is the headword of `parameters.entryId`. Parameters that the kind's form hides are ignored. */
export function createInitialValues(parameters: FormParameters, entryHeadword: string): FormValues {
  const { kind, entryId, headword = "", headwordLanguage = "zza" } = parameters;
  const blankValues: FormValues = {
    kind,
    headword: "",
    headwordLanguage: "zza",
    subject: "",
    turkish: "",
    example: "",
    message: "",
    recording: null,
  };
  if (requiresEntry(kind)) {
    // A proverb can exceed the limit of the field, which these forms do not show.
    return { ...blankValues, entryId, headword: entryHeadword.slice(0, MAX_FIELD_LENGTHS.headword) };
  }
  return kind === "missing" ? { ...blankValues, headword, headwordLanguage } : blankValues;
}

export function hasUserInput(values: FormValues, initialValues: FormValues): boolean {
  return (
    values.recording !== null || TEXT_FIELD_NAMES.some((name) => values[name].trim() !== initialValues[name].trim())
  );
}
