import { loadGuideAndCalendar } from "@/server/dictionary/reference-documents";
import { expect, expectAccessible, test } from "./fixtures";

test.beforeEach(({ backOffice }) => loadGuideAndCalendar(backOffice.database, "Berfin"));

test("an editor previews a new guide section and saves it", async ({ page }) => {
  await page.goto("/admin/guide");
  await page.getByRole("link", { name: "Bölüm ekle" }).first().click();
  await page.getByLabel("Başlık", { exact: true }).fill("Köy adları");
  await page.getByLabel("Metin").fill("- _dewe ra_ = köyden");

  await page.getByRole("button", { name: "Önizle" }).click();
  await expect(page.getByRole("article")).toContainText("dewe ra köyden");
  await page.getByRole("button", { name: "Kaydet" }).click();

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Köy adları");
});

test("an editor adds a special day that falls on a weekday", async ({ page }) => {
  await page.goto("/admin/calendar/new");
  await page.getByLabel("Türkçe adı").fill("Köy şenliği");
  await page.getByLabel("Açıklama").fill("Deneme açıklaması.");
  await page.getByRole("radio", { name: /Haftanın belli bir gününde/ }).check();
  await page.getByRole("combobox", { name: "Ay", exact: true }).selectOption("Ağustos");
  await page.getByRole("combobox", { name: "Kaçıncı?" }).selectOption("son");
  await page.getByRole("combobox", { name: "Haftanın günü" }).selectOption("Pazar");

  await page.getByRole("button", { name: "Kaydet" }).click();

  await expect(page.getByRole("article")).toContainText("Ağustos ayının son pazar günü");
});

test("the guide and calendar pages are accessible", async ({ page }) => {
  for (const path of ["guide", "guide/capitals", "guide/ezafe", "calendar", "calendar/gaxan", "calendar/names"]) {
    await page.goto(`/admin/${path}`);
    await expectAccessible(page);
  }
});
