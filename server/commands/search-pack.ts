import { createInterface } from "node:readline";
import { Command, Option } from "commander";
import { searchEntries } from "@/core/search/search-entries";
import { SEARCH_DIRECTIONS, type SearchDirection } from "@/core/search/search-types";
import { openPackFile } from "@/server/pack/open-pack-file";

interface SearchOptions {
  pack: string;
  direction: SearchDirection;
}

async function searchPack(options: SearchOptions, command: Command): Promise<void> {
  const pack = await openPackFile(options.pack).catch((error: unknown) => command.error(String(error)));
  for await (const query of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const matches = await searchEntries(pack, query, options.direction);
    const results = matches.map(({ id, headword, gender, matchKind }) => ({ id, headword, gender, matchKind }));
    console.log(JSON.stringify({ query, results }));
  }
  await pack.closeAsync();
}

void new Command("search:pack")
  .description("Searches a pack for each line of standard input, and prints one JSON line of results for each.")
  .requiredOption("--pack <file>", "the pack file")
  .addOption(new Option("--direction <direction>", "the search direction").choices(SEARCH_DIRECTIONS).default("zza_tr"))
  .action(searchPack)
  .parseAsync();
