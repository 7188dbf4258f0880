import { networkInterfaces } from "node:os";
import { program } from "commander";
import { parseDevOptions } from "./parse-dev-options";
import { runExpoWithStandIn } from "./run-expo-with-stand-in";

function getLocalNetworkAddress(): string {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  return networkInterface?.address ?? program.error("dev:phone needs a local network that the phone can reach.");
}

const options = parseDevOptions("Serves the phone bundle and a stand-in server on the local network.");
void runExpoWithStandIn(options, { serverHost: getLocalNetworkAddress(), expoArguments: ["--dev-client"] });
