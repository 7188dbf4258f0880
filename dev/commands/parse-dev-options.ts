import { InvalidArgumentError, Option, program } from "commander";
import { z } from "zod";

export interface DevOptions {
  releaseDirectory?: string;
  syntheticLexicon?: true;
  port: number;
  serverPort: number;
}

export function parseDevOptions(description: string): DevOptions {
  return program
    .description(description)
    .option("--release-directory <directory>", "serve a release that build:pack wrote")
    .addOption(new Option("--synthetic-lexicon", "serve 72,000 generated entries").conflicts("releaseDirectory"))
    .option("--port <port>", "port of the bundler", parsePort, 8081)
    .option("--server-port <port>", "port of the stand-in server", parsePort, 8787)
    .parse()
    .opts();
}

function parsePort(value: string): number {
  const { data: port } = z.coerce.number().int().min(1).max(65_535).safeParse(value);
  if (port === undefined) {
    throw new InvalidArgumentError("Expected an integer from 1 to 65535.");
  }
  return port;
}
