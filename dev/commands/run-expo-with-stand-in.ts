import { spawn } from "node:child_process";
import { once } from "node:events";
import { program } from "commander";
import { createStandInServer } from "@/dev/stand-in/create-stand-in-server";
import type { DevOptions } from "./parse-dev-options";
import { prepareRelease } from "./prepare-release";

interface ExpoTarget {
  serverHost: string;
  expoArguments: string[];
}

/** Serves the selected release from the stand-in server for as long as `expo start` runs. */
export async function runExpoWithStandIn(
  options: DevOptions,
  { serverHost, expoArguments }: ExpoTarget,
): Promise<void> {
  try {
    const { releaseKey, ...release } = await prepareRelease(options);
    const server = await createStandInServer(release);
    const serverUrl = await server.listen({ host: serverHost, port: options.serverPort });
    console.log(`Stand-in server: ${serverUrl} (switches at ${serverUrl}/dev)`);

    const exitCode = await runExpo(["start", ...expoArguments, "--port", String(options.port)], {
      EXPO_PUBLIC_API_URL: serverUrl,
      EXPO_PUBLIC_RELEASE_KEY: releaseKey,
    });
    process.exit(exitCode);
  } catch (error) {
    program.error(String(error));
  }
}

async function runExpo(expoArguments: string[], variables: Record<string, string>): Promise<number | null> {
  const expo = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    stdio: "inherit",
    env: {
      ...process.env,
      ...variables,
      APP_VARIANT: "development",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      BROWSER: "none",
    },
  });
  process.on("SIGTERM", () => expo.kill());
  await once(expo, "exit");
  return expo.exitCode;
}
