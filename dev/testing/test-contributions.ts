import { randomUUID } from "node:crypto";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import {
  type Contribution,
  CONTRIBUTION_PART_NAME,
  contributionSchema,
  RECORDING_PART_NAME,
} from "@/core/api/contribution";
import type { RecordingFormat } from "@/server/audio/recording";
import { runFfmpeg } from "@/server/audio/run-ffmpeg";

type ContributionOverrides = Partial<Record<keyof Contribution, string | null>>;

/** Returns a valid new word from a new device, unless `fields` overrides them. */
export function createContribution(fields: ContributionOverrides = {}): Contribution {
  return contributionSchema.parse({
    id: randomUUID(),
    deviceId: randomUUID(),
    kind: "new_word",
    headword: "dewe",
    ...fields,
  });
}

export function createMultipartBody(contribution: unknown, recordingBytes: Buffer): FormData {
  const body = new FormData();
  body.set(CONTRIBUTION_PART_NAME, JSON.stringify(contribution));
  body.set(RECORDING_PART_NAME, new File([new Uint8Array(recordingBytes)], "recording.m4a", { type: "audio/mp4" }));
  return body;
}

/** Encodes a sine tone with ffmpeg. An m4a has its index at the end, as a phone writes it. */
export async function encodeTestRecording(durationMs: number, format: RecordingFormat = "m4a"): Promise<Buffer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "cekuye-tone-"));
  const outputPath = path.join(outputDirectory, `tone.${format}`);
  try {
    await runFfmpeg(["-f", "lavfi", "-i", `sine=duration=${durationMs}ms`, outputPath]);
    return await readFile(outputPath);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

/** Submits `contribution` over HTTP, as the app does. */
export async function submitContribution(
  serverUrl: string,
  contribution: Contribution,
  recordingBytes?: Buffer,
): Promise<void> {
  const content =
    recordingBytes === undefined
      ? { headers: { "content-type": "application/json" }, body: JSON.stringify(contribution) }
      : { body: createMultipartBody(contribution, recordingBytes) };
  const response = await fetch(`${serverUrl}/contributions`, { method: "POST", ...content });
  const replyText = await response.text();
  if (!response.ok) {
    throw new Error(`Submission failed: status=${response.status}, body=${replyText}`);
  }
}
