import { listOccurrences } from "@/core/calendar/calendar-queries";
import { openTestPack } from "@/dev/testing/test-pack";
import { setUpTestServer } from "@/dev/testing/test-server";
import { loadGuideAndCalendar, readGuideAndCalendar } from "@/server/dictionary/reference-documents";
import { getNameValues } from "./calendar-values";

const FORM = {
  revision: 1,
  turkishName: "Köy şenliği",
  description: "Açıklama.",
  kind: "fixed",
  "fixed.date.month": 8,
  "fixed.date.day": 15,
};

const context = setUpTestServer();

async function readCalendar() {
  return (await readGuideAndCalendar(context.database)).calendar;
}

async function postNames(changedValues) {
  const { monthNames, weekdayNames } = await readCalendar();
  return context.postForm("/admin/calendar/names", {
    revision: 1,
    ...getNameValues({ monthNames, weekdayNames }),
    ...changedValues,
  });
}

test("offers the starter content on an empty installation", async () => {
  expect((await context.getPage("/admin/calendar")).body).toContain("Hazır içeriği yükle");
});

describe("with the starter calendar", () => {
  beforeEach(() => loadGuideAndCalendar(context.database, "Berfin"));

  test("describes each rule in words", async () => {
    const { body } = await context.getPage("/admin/calendar");

    expect(body).toMatch(/Mart ayının ilk çarşamba günü.*21 Aralık – 5 Ocak.*1 Şevval \(hicri\), 3 gün/s);
  });

  test("puts a new special day in the next pack", async () => {
    await context.postForm("/admin/calendar/new", FORM);

    const occurrences = await listOccurrences(
      openTestPack({ calendar: await readCalendar(), publishedAt: "2027-01-09" }),
    );

    expect(occurrences.find(({ startDate }) => startDate === "2027-08-15").turkishName).toBe("Köy şenliği");
  });

  test("previews the upcoming dates of a rule", async () => {
    const { body } = await context.postForm("/admin/calendar/new", { ...FORM, intent: "preview" });

    expect(body).toContain(`15 Ağustos ${new Date().getFullYear() + 1}`);
  });

  test("explains that a month lacks the chosen day", async () => {
    const { body } = await context.postForm("/admin/calendar/newroz", {
      ...FORM,
      "fixed.date.month": 4,
      "fixed.date.day": 31,
    });

    expect(body).toContain("Seçtiğin ayda bu gün yok.");
  });

  test("keeps the first of two edits of the same revision", async () => {
    await context.postForm("/admin/calendar/newroz", FORM);

    const { statusCode } = await context.postForm("/admin/calendar/newroz", { ...FORM, turkishName: "İkinci" });

    expect(statusCode).toBe(409);
    expect((await readCalendar()).specialDays.find(({ id }) => id === "newroz").turkishName).toBe("Köy şenliği");
  });

  test("deletes a special day", async () => {
    await context.postForm("/admin/calendar/newroz/delete?revision=1");

    expect((await readCalendar()).specialDays.map(({ id }) => id)).not.toContain("newroz");
  });

  test("renames a month", async () => {
    await postNames({ "monthNames.1": "gucige" });

    expect((await readCalendar()).monthNames.slice(0, 3)).toEqual(["çele", "gucige", "adare"]);
  });

  test("refuses an empty weekday name", async () => {
    expect((await postNames({ "weekdayNames.6": "" })).body).toContain("Bu alanı doldur.");
  });
});
