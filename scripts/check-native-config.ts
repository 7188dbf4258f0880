// Generates the native projects of a release build in a scratch directory, and pins what they ask of the system.
import assert from "node:assert/strict";
import { cpSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import plist from "@expo/plist";
import { AndroidConfig, IOSConfig } from "expo/config-plugins";
import { runExpoRelease } from "./run-expo-release";

// Inside the repository, so that packages resolve; prebuild rewrites package.json, so it gets a copy.
const PROJECT_DIRECTORY = path.resolve(".cache/prebuild");
const PROJECT_FILES = ["app.config.ts", "package.json", "assets"];

// Gradle later merges in those of libraries: network state, notifications, boot completed and background work.
const EXPECTED_ANDROID_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.MODIFY_AUDIO_SETTINGS",
  "android.permission.RECORD_AUDIO",
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.VIBRATE",
];

async function checkAndroidManifest(): Promise<void> {
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(PROJECT_DIRECTORY);
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = androidManifest.manifest["uses-permission"]
    ?.filter((permission) => permission.$["tools:node"] !== "remove")
    .map((permission) => permission.$["android:name"]);
  assert.deepEqual(permissions?.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const applicationAttributes = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest).$;
  assert.equal(applicationAttributes["android:allowBackup"], "false");
  assert.equal(applicationAttributes["android:usesCleartextTraffic"], undefined);
}

function checkInfoPlist(): void {
  const info = plist.parse(
    readFileSync(IOSConfig.Paths.getInfoPlistPath(PROJECT_DIRECTORY), "utf8"),
  ) as IOSConfig.InfoPlist;
  const purposeKeys = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(purposeKeys, ["NSMicrophoneUsageDescription"]);
  assert.equal(
    info.NSMicrophoneUsageDescription,
    "Çekuye, mikrofonu yalnızca göndermek istediğin telaffuzu kaydetmek için kullanır.",
  );
  assert.deepEqual(info.UIBackgroundModes, ["fetch", "processing"]);
}

async function checkNativeConfig(): Promise<void> {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  for (const fileName of PROJECT_FILES) {
    cpSync(fileName, path.join(PROJECT_DIRECTORY, fileName), { recursive: true });
  }
  runExpoRelease(["prebuild", "--no-install"], PROJECT_DIRECTORY);
  await checkAndroidManifest();
  checkInfoPlist();
  console.log("The native permissions, purpose strings and backup setting are as expected.");
}

void checkNativeConfig();
