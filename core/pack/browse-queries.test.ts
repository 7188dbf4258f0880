import { createEntry, openTestPack } from "@/dev/testing/test-pack";
import { getBrowsePage, listBrowseGroups } from "./browse-queries";

const pack = openTestPack({
  entries: [
    createEntry("dewe", "köy", { tags: ["yerleşim"] }),
    createEntry("çim", "göz", { tags: ["vücut"] }),
    createEntry("Çewlîg", "Bingöl", { tags: ["yerleşim", "şehir"] }),
    createEntry("cor", "yukarı"),
    createEntry("21ê adare", "21 Mart"),
  ],
});

function openPackWithIds(ids) {
  return openTestPack({ entries: ids.map((id) => createEntry("ban", "bina", { id })) });
}

test("counts the entries of each letter in alphabet order", async () => {
  const groups = await listBrowseGroups(pack, "letter");

  expect(groups.map(({ name, entryCount }) => `${name} ${entryCount}`)).toEqual(["# 1", "c 1", "ç 2", "d 1"]);
});

test("counts the entries of each tag in alphabet order", async () => {
  const groups = await listBrowseGroups(pack, "tag");

  expect(groups.map(({ name, entryCount }) => `${name} ${entryCount}`)).toEqual(["şehir 1", "vücut 1", "yerleşim 2"]);
});

test("lists the entries of a tag in alphabet order", async () => {
  const page = await getBrowsePage(pack, { kind: "tag", name: "yerleşim" }, null);

  expect(page).toMatchObject({ entries: [{ headword: "Çewlîg" }, { headword: "dewe" }], nextCursor: null });
});

test("returns an empty page for a tag that the pack lacks", async () => {
  expect(await getBrowsePage(pack, { kind: "tag", name: "c" }, null)).toEqual({ entries: [], nextCursor: null });
});

test("pages through equal headwords without a gap or a repeat", async () => {
  const ids = Array.from({ length: 120 }, (_, index) => String(1000 + index));
  const largePack = openPackWithIds(ids);
  const group = { kind: "letter", name: "b" };

  const firstPage = await getBrowsePage(largePack, group, null);
  const lastPage = await getBrowsePage(largePack, group, firstPage.nextCursor);

  expect([...firstPage.entries, ...lastPage.entries].map((entry) => entry.id)).toEqual(ids);
  expect(lastPage.nextCursor).toBeNull();
});
