import { execFileSync } from "node:child_process";

/** Runs an Expo command with the configuration of a release build, without contacting Expo's servers. */
export function runExpoRelease(expoArguments: string[], projectDirectory = "."): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: projectDirectory,
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      APP_VARIANT: "release",
      EXPO_PUBLIC_API_URL: "https://cekuye.example",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  });
}
