import { openTestPack } from "@/dev/testing/test-pack";
import { getGuidePage, listGuideSections } from "./guide-queries";

const guide = [
  { id: "plural", parentId: "nouns", order: 1, title: "Çoğul", body: "Metin." },
  { id: "nouns", parentId: null, order: 1, title: "Adlar", body: "" },
  { id: "gender", parentId: "nouns", order: 0, title: "Cins", body: "Metin." },
  { id: "letters", parentId: null, order: 0, title: "Harfler", body: "" },
  { id: "alphabet", parentId: "letters", order: 0, title: "Alfabe", body: "Metin." },
];

test("lists sections by the order of their chapter, then by their own", async () => {
  const sections = await listGuideSections(openTestPack({ guide }));

  expect(sections.map((section) => section.id)).toEqual(["alphabet", "gender", "plural"]);
});

test("omits the sections of a chapter that the guide lacks", async () => {
  const pack = openTestPack({ guide: guide.filter((section) => section.id !== "nouns") });

  expect(await listGuideSections(pack)).toEqual([{ id: "alphabet", title: "Alfabe", chapter: "Harfler" }]);
});

test("continues from the last section of a chapter to the first of the next", async () => {
  const page = await getGuidePage(openTestPack({ guide }), "alphabet");

  expect(page).toMatchObject({ previousSection: null, nextSection: { id: "gender" } });
});
