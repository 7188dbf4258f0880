import { rm } from "node:fs/promises";
import path from "node:path";
import { buildDevRelease } from "@/dev/releases/build-dev-release";
import { readManifest } from "@/server/release/read-release";
import type { DevOptions } from "./parse-dev-options";

interface ServedRelease {
  releaseDirectory: string;
  /** Identifies the release in the preview's storage. */
  releaseKey: string;
  publishUpdate: () => Promise<void>;
}

export function prepareRelease(options: DevOptions): Promise<ServedRelease> {
  return options.releaseDirectory === undefined
    ? buildRelease(options.syntheticLexicon ? "synthetic" : "starter")
    : readRelease(path.resolve(options.releaseDirectory));
}

async function buildRelease(lexicon: "starter" | "synthetic"): Promise<ServedRelease> {
  const releaseDirectory = path.resolve(".cache/releases", lexicon);
  console.log(`Building the ${lexicon} release…`);
  await rm(releaseDirectory, { recursive: true, force: true });
  const manifest = await buildDevRelease(lexicon, releaseDirectory);
  return {
    releaseDirectory,
    releaseKey: manifest.sha256,
    async publishUpdate() {
      await buildDevRelease(lexicon, releaseDirectory, "updated");
    },
  };
}

async function readRelease(releaseDirectory: string): Promise<ServedRelease> {
  const manifest = await readManifest(releaseDirectory);
  if (manifest === null) {
    throw new Error(`${releaseDirectory} has no content/latest.json. Create a release with npm run build:pack.`);
  }
  return {
    releaseDirectory,
    releaseKey: manifest.sha256,
    async publishUpdate() {
      throw new Error(`The stand-in does not write to ${releaseDirectory}. Publish with npm run build:pack.`);
    },
  };
}
