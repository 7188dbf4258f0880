import { splitEquivalents } from "./split-equivalents";

test("splits a sense at commas and semicolons", () => {
  expect(splitEquivalents("baş, kafa; üst taraf,")).toEqual(["baş", "kafa", "üst taraf"]);
});

test("drops a remark in parentheses, with the commas inside it", () => {
  expect(splitEquivalents("yavru (koyun, keçi), kuzu")).toEqual(["yavru", "kuzu"]);
});
