import { AxeBuilder } from "@axe-core/playwright";
import { test as baseTest, expect, type Page } from "@playwright/test";
import kebabCase from "lodash/kebabCase";
import { type ServerProcess, startServerProcess } from "@/dev/testing/server-process";
import { createTestSession } from "@/dev/testing/test-session";

export { expect };

/** Gives each test a production server on empty storage, and a Turkish browser that is signed in to it. */
export const test = baseTest.extend<{ backOffice: ServerProcess }>({
  locale: "tr-TR",
  backOffice: async ({}, provide) => {
    const backOffice = await startServerProcess();
    await provide(backOffice);
    await backOffice.close();
  },
  baseURL: ({ backOffice }, provide) => provide(backOffice.url),
  context: async ({ context, backOffice }, provide) => {
    const token = await createTestSession(backOffice.database);
    await context.addCookies([{ name: "session", value: token, domain: "127.0.0.1", path: "/admin" }]);
    await provide(context);
  },
});

/** Runs axe on the current page in both themes. Project `back-office-screenshots` also saves it. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    if (test.info().project.name === "back-office-screenshots") {
      const name = kebabCase(`${test.info().title} ${await page.title()}`);
      await page.screenshot({ path: `screenshots/back-office/${name}.${colorScheme}.png`, fullPage: true });
    }
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }))).toEqual([]);
  }
}
