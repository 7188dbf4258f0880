import { createInterface } from "node:readline";
import { Command, Option } from "commander";
import { searchEntries } from "@/core/search/search-entries";
import { SEARCH_DIRECTIONS, type SearchDirection } from "@/core/search/search-types";
import { openPackFile } from "@/server/pack/open-pack-file";
import { runCommand } from "@/server/run-command";

interface SearchOptions {
  pack: string;
  direction: SearchDirection;
}

async function searchPack(options: SearchOptions): Promise<void> {
  const pack = await openPackFile(options.pack);
  for await (const query of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const matches = await searchEntries(pack, query, options.direction);
    const results = matches.map(({ id, headword, gender, matchKind }) => ({ id, headword, gender, matchKind }));
    console.log(JSON.stringify({ query, results }));
  }
  await pack.closeAsync();
}

const command = new Command("search:pack")
  .description("Searches a pack for each line of standard input, and prints one JSON line of results for each.")
  .requiredOption("--pack <file>", "the pack file")
  .addOption(new Option("--direction <direction>", "the search direction").choices(SEARCH_DIRECTIONS).default("zza_tr"))
  .action(searchPack);

runCommand(() => command.parseAsync());
