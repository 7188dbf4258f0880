import { mergeFile } from "@/dev/testing/test-lexicon-file";

function mergeGenderCells(cells) {
  return mergeFile(["headword,turkish,gender", ...cells.map((cell, index) => `word${index},su,${cell}`)].join("\n"));
}

test.each([
  [
    ["m", "f"],
    ["m", "f"],
  ],
  [
    ["M.", "n"],
    ["f", "m"],
  ],
  [
    ["e", "d"],
    ["m", "f"],
  ],
  [
    ["n", ""],
    ["m", "none"],
  ],
  [
    ["makî", "Nêrî"],
    ["f", "m"],
  ],
])("reads the cells %j as the genders %j", async (cells, expectedGenders) => {
  const { entries } = await mergeGenderCells(cells);

  expect(entries.map((entry) => entry.gender)).toEqual(expectedGenders);
});

test("reads zh as a plural tag without a gender", async () => {
  expect((await mergeGenderCells(["zh"])).entries).toMatchObject([{ gender: "none", tags: ["çoğul"] }]);
});

test.each([
  [["m", "eril"], "m"],
  [["m", "f", "n"], "f, m, n"],
])("refuses the ambiguous cells %j", async (cells, value) => {
  await expect(mergeGenderCells(cells)).rejects.toMatchObject({ code: "ambiguous_gender", details: { value } });
});
