import { statSync } from "node:fs";
import path from "node:path";
import { Command, InvalidArgumentError, Option } from "commander";
import throttle from "lodash/throttle";
import { createDirectoryClipCache } from "@/server/import/directory-clip-cache";
import { LEXICON_FIELDS } from "@/server/import/lexicon-fields";
import { readLexiconFiles } from "@/server/import/read-lexicon-files";
import { TEXT_ENCODINGS, type TextEncoding } from "@/server/import/table";
import type { ColumnMapping } from "@/server/import/table-layout";
import { writeNextRelease } from "@/server/release/write-next-release";
import { runCommand } from "@/server/run-command";

const PROGRESS_INTERVAL_MS = 2000;

interface BuildOptions {
  outputDirectory: string;
  column?: ColumnMapping;
  encoding: TextEncoding;
}

function collectColumn(argument: string, mapping: ColumnMapping = {}): ColumnMapping {
  const field = LEXICON_FIELDS.find((name) => argument.startsWith(`${name}=`));
  if (field === undefined) {
    throw new InvalidArgumentError(`Expected FIELD=HEADER, where FIELD is one of ${LEXICON_FIELDS.join(", ")}.`);
  }
  return { ...mapping, [field]: argument.slice(field.length + 1) || null };
}

function collectFile(filePath: string, filePaths: string[] = []): string[] {
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new InvalidArgumentError("No such file.");
  }
  return [...filePaths, filePath];
}

const printProgress = throttle((completedCount: number, totalCount: number) => {
  console.error(`Audio: ${completedCount}/${totalCount}`);
}, PROGRESS_INTERVAL_MS);

async function buildPack(filePaths: string[], { outputDirectory, column, encoding }: BuildOptions): Promise<void> {
  const cache = createDirectoryClipCache(path.join(outputDirectory, ".clip-cache"));
  const audio = { cache, onProgress: printProgress };
  const { entries, warnings } = await readLexiconFiles(filePaths, { mapping: column, encoding, audio });
  printProgress.flush();
  for (const warning of warnings) {
    console.warn(warning);
  }
  const { version, entryCount, audioCount, url } = await writeNextRelease(outputDirectory, entries, cache.readClip);
  console.log(
    `Release ${version}: ${entryCount} entries, ${audioCount} with audio, ${path.join(outputDirectory, url)}`,
  );
}

const command = new Command("build:pack")
  .description("Builds the next release from lexicon files and the guide and calendar in content/.")
  .argument("<files...>", "CSV, TSV or XLSX lexicon files", collectFile)
  .requiredOption("--output-directory <directory>", "the release directory")
  .option(
    "--column <FIELD=HEADER>",
    "read FIELD from the column HEADER, or ignore it if HEADER is empty",
    collectColumn,
  )
  .addOption(new Option("--encoding <name>", "the encoding of text files").choices(TEXT_ENCODINGS).default("utf-8"))
  .action(buildPack);

runCommand(() => command.parseAsync(), "No release was written.");
