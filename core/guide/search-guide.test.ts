import { openTestPack } from "@/dev/testing/test-pack";
import { createGuide } from "@/dev/testing/test-reference-content";
import { searchGuide } from "./search-guide";
import { joinSpanTexts } from "./spans";

function searchSections(bodiesByTitle, query) {
  return searchGuide(openTestPack({ guide: createGuide(bodiesByTitle) }), query);
}

async function searchTitles(bodiesByTitle, query) {
  return (await searchSections(bodiesByTitle, query)).map((result) => result.title);
}

test.each(["cime kerge", "ÇİMÊ", "çimê".normalize("NFD"), "cimekerge", "tavugun goz"])(
  "finds a table row for %s",
  async (query) => {
    const body = "Giriş.\n\n| Örnek |\n|---|\n| _çim**ê** kerge_ = tavuğun gözü |";

    expect(await searchSections({ İzafe: body }, query)).toMatchObject([{ id: "izafe", blockIndex: 1 }]);
  },
);

test("ranks a title, a whole word, a word start and the inside of a word in that order", async () => {
  const sections = { Bir: "biwendene", İki: "wendenex", Üç: "wendene", "Wendene fiili": "Metin." };

  expect(await searchTitles(sections, "wendene")).toEqual(["Wendene fiili", "Üç", "İki", "Bir"]);
});

test("ranks the typed spelling before one that only folds to it", async () => {
  expect(await searchTitles({ Sayılar: "_des_", Sesler: "_dês_" }, "dês")).toEqual(["Sesler", "Sayılar"]);
});

test("lists a section once, at its best match", async () => {
  expect(await searchSections({ Edatlar: "dewera\n\ndewe ra\n\ndewe" }, "dewe")).toMatchObject([{ blockIndex: 1 }]);
});

test("does not match a short query across two words", async () => {
  expect(await searchTitles({ Giriş: "ve kimi" }, "eki")).toEqual([]);
});

test.each(["%", "_", "'", " ", "a".repeat(10_000)])("finds nothing for special input %#", async (query) => {
  expect(await searchTitles({ Giriş: "Metin." }, query)).toEqual([]);
});

test("starts the excerpt a few words before a late match", async () => {
  const [{ excerpt }] = await searchSections({ Giriş: `${"uzun metin ".repeat(20)}_dewe_ demektir.` }, "dewe");

  expect(joinSpanTexts(excerpt)).toBe("… metin uzun metin uzun metin dewe demektir.");
});
