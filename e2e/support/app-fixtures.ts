import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { test as baseTest, expect } from "@playwright/test";
import { buildDevRelease } from "@/dev/releases/build-dev-release";
import { createStandInServer } from "@/dev/stand-in/create-stand-in-server";
import { setServerUrl } from "./app-actions";

interface TestFixtures {
  lexicon: "starter" | "synthetic";
  /** The address of this test's own stand-in server. */
  serverUrl: string;
}

export const test = baseTest.extend<TestFixtures, { starterDirectory: string }>({
  lexicon: ["starter", { option: true }],

  starterDirectory: [
    async ({}, use) => {
      const directory = await mkdtemp(path.join(tmpdir(), "cekuye-starter-"));
      await buildDevRelease("starter", directory);
      await use(directory);
      await rm(directory, { recursive: true });
    },
    { scope: "worker" },
  ],

  async serverUrl({ lexicon, starterDirectory }, use) {
    const releaseDirectory = await mkdtemp(path.join(tmpdir(), "cekuye-release-"));
    if (lexicon === "starter") {
      await cp(starterDirectory, releaseDirectory, { recursive: true });
    } else {
      await buildDevRelease(lexicon, releaseDirectory);
    }
    const server = await createStandInServer({
      releaseDirectory,
      async publishUpdate() {
        await buildDevRelease(lexicon, releaseDirectory, "updated");
      },
    });
    await use(await server.listen({ host: "127.0.0.1", port: 0 }));
    server.server.closeAllConnections();
    await server.close();
    await rm(releaseDirectory, { recursive: true });
  },

  async page({ page, serverUrl }, use) {
    const pageErrors: string[] = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    await setServerUrl(page, serverUrl);
    await use(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
