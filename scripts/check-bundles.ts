// Exports the Android and iOS bundles, checks that they hold only phone code, and prints their sizes.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import sumBy from "lodash/sumBy";
import { z } from "zod";
import { runExpoRelease } from "./run-expo-release";

const OUTPUT_DIRECTORY = ".cache/export";
const EXCLUDED_SOURCE =
  /^\/(bench|dev|e2e|scripts|server)\/|\.test\.tsx?$|\/node_modules\/(react-dom|react-native-web)\//;
// Hermes ships no compiler for Linux on Arm.
const BYTECODE_ARGUMENTS = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

const metadataSchema = z.object({
  fileMetadata: z.record(z.string(), z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputJson(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), "utf8"));
}

function formatTotalSize(fileNames: string[]): string {
  const byteCount = sumBy([...new Set(fileNames)], (fileName) => statSync(path.join(OUTPUT_DIRECTORY, fileName)).size);
  return `${(byteCount / 1_000_000).toFixed(1)} MB`;
}

runExpoRelease(["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY, ...BYTECODE_ARGUMENTS]);

const { fileMetadata } = metadataSchema.parse(readOutputJson("metadata.json"));
assert.deepEqual(Object.keys(fileMetadata).sort(), ["android", "ios"]);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));
  assert(sources.includes("/src/register-app.tsx"), `The ${platform} source map does not list root-relative paths`);
  assert.deepEqual(
    sources.filter((source) => EXCLUDED_SOURCE.test(source)),
    [],
  );
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: ${sources.length} modules, code ${formatTotalSize([bundle])}, assets ${assetSize}`);
}
