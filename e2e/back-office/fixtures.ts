import { AxeBuilder } from "@axe-core/playwright";
import { test as baseTest, expect, type Page } from "@playwright/test";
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

/** Runs axe on the current page in the light and the dark theme. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }))).toEqual([]);
  }
}
