import { z } from "zod";

/** A path on the server that sent the manifest, so that a manifest cannot direct the app to another host. */
const serverPathSchema = z.string().regex(/^(\/[\w-][\w.-]*)+$/);

/** The body of `GET /content/latest.json`. */
export const manifestSchema = z.object({
  version: z.int().positive(),
  schemaVersion: z.int().positive(),
  publishedAt: z.iso.date(),
  sizeBytes: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  entryCount: z.int().nonnegative(),
  audioCount: z.int().nonnegative(),
  url: serverPathSchema,
  audioPack: z.object({ url: serverPathSchema, sizeBytes: z.int().positive() }).nullable(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const MANIFEST_PATH = "/content/latest.json";

export function getClipPath(audioId: string): string {
  return `/audio/${audioId}.mp3`;
}
