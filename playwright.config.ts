import { defineConfig } from "@playwright/test";
import { findChromium } from "./e2e/support/find-chromium";

const PREVIEW_PORT = 8099;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

export default defineConfig({
  timeout: 300_000,
  fullyParallel: true,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  workers: "75%",
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ["--use-fake-device-for-media-stream", "--autoplay-policy=no-user-gesture-required", "--disable-gpu"],
    },
  },
  projects: [
    { name: "app", testDir: "e2e/app", use: { viewport: PHONE_VIEWPORT, locale: "en-GB" } },
    { name: "back-office", testDir: "e2e/back-office", use: { viewport: DESKTOP_VIEWPORT } },
    { name: "back-office-screenshots", testDir: "e2e/back-office", use: { viewport: DESKTOP_VIEWPORT } },
    { name: "accessibility", testDir: "e2e/screens", use: { viewport: PHONE_VIEWPORT, locale: "tr-TR" } },
    { name: "screenshots", testDir: "e2e/screens", use: { viewport: PHONE_VIEWPORT, locale: "tr-TR" } },
  ],
  webServer: {
    command: `npx expo start dev --web --no-dev --port ${PREVIEW_PORT}`,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", BROWSER: "none" },
    port: PREVIEW_PORT,
    reuseExistingServer: process.env.CI === undefined,
    timeout: 180_000,
  },
});
