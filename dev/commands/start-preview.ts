import { parseDevOptions } from "./parse-dev-options";
import { runExpoWithStandIn } from "./run-expo-with-stand-in";

const options = parseDevOptions("Serves the app's browser preview and a stand-in server.");
console.log(`Preview:         http://localhost:${options.port}`);
void runExpoWithStandIn(options, { serverHost: "127.0.0.1", expoArguments: ["dev", "--web", "--localhost"] });
