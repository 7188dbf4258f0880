import { parseGuideMarkdown } from "./parse-guide-markdown";

function createZazakiSpans(text) {
  return [{ text, isZazaki: true }];
}

test("reads emphasis as Zazaki text, with strong parts inside it", () => {
  const [{ spans }] = parseGuideMarkdown("Örnek: _çim**ê**_");

  expect(spans).toEqual([
    { text: "Örnek: " },
    { text: "çim", isZazaki: true },
    { text: "ê", isZazaki: true, isStrong: true },
  ]);
});

test("joins the lines of a paragraph that has CRLF line ends", () => {
  expect(parseGuideMarkdown("bir\r\niki")).toEqual([{ type: "paragraph", spans: [{ text: "bir iki" }] }]);
});

test("groups consecutive example pairs", () => {
  expect(parseGuideMarkdown("- _des_ = on\n- _dês_ = duvar")).toEqual([
    {
      type: "examples",
      examples: [
        { text: createZazakiSpans("des"), translation: [{ text: "on" }] },
        { text: createZazakiSpans("dês"), translation: [{ text: "duvar" }] },
      ],
    },
  ]);
});

test.each([
  ["Böyle yaz:", "Böyle değil:"],
  ["BÖYLE YAZ:", "**boyle degil:**"],
])("reads %s and %s as a contrast", (firstLabel, secondLabel) => {
  expect(parseGuideMarkdown(`- ${firstLabel} _dewe ra_\n- ${secondLabel} _dewera_`)).toEqual([
    { type: "contrast", recommended: createZazakiSpans("dewe ra"), discouraged: createZazakiSpans("dewera") },
  ]);
});

test("separates examples, a contrast and plain items that Markdown joins into one list", () => {
  const blocks = parseGuideMarkdown("- _des_ = on\n\n- Böyle yaz: _a_\n- Böyle değil: _b_\n\n- m = dişil");

  expect(blocks.map((block) => block.type)).toEqual(["examples", "contrast", "listItem"]);
});

test("numbers an ordered list from its first number", () => {
  expect(parseGuideMarkdown("3. bir\n4. iki").map((block) => block.marker)).toEqual(["3.", "4."]);
});

test("splits a table cell into a text and its translation", () => {
  const [table] = parseGuideMarkdown("| Ad | Örnek |\n|---|---|\n| eril | _pird_ = köprü |");

  expect(table.rows).toEqual([
    [
      { text: [{ text: "eril" }], translation: [] },
      { text: createZazakiSpans("pird"), translation: [{ text: "köprü" }] },
    ],
  ]);
});

test.each([
  ["a link", "[site](https://example.org)", "unsupported_syntax"],
  ["an image", "![resim](a.png)", "unsupported_syntax"],
  ["an HTML block", "<div>metin</div>", "unsupported_syntax"],
  ["inline HTML", "bir <b>iki</b>", "unsupported_syntax"],
  ["a named entity", "bir&nbsp;iki", "unsupported_syntax"],
  ["code", "`dewe`", "unsupported_syntax"],
  ["a nested list", "- bir\n  - iki", "unsupported_syntax"],
  ["10,000 nested quotations", ">".repeat(10_000), "unsupported_syntax"],
  ["a list item with two paragraphs", "- bir\n\n  iki", "unsupported_syntax"],
  ["a link definition", "[ad]: https://example.org", "unsupported_syntax"],
  ["a second title", "# Başlık", "unsupported_heading"],
  ["an unclosed marker", "bu _dewe demektir", "unmatched_marker"],
  ["a table without a delimiter row", "| a | b |\n| c | d |", "malformed_table"],
  ["a row with a surplus cell", "| a | b |\n|---|---|\n| c | d | e |", "malformed_table"],
  ["text directly below a table", "| a | b |\n|---|---|\n| c | d |\nmetin", "malformed_table"],
  ["half of a contrast", "- Böyle yaz: _dewe ra_", "incomplete_contrast"],
  ["a contrast in reverse order", "- Böyle değil: _a_\n- Böyle yaz: _b_", "incomplete_contrast"],
])("refuses %s", (_description, markdown, expectedCode) => {
  expect(() => parseGuideMarkdown(markdown)).toThrow(expect.objectContaining({ code: expectedCode }));
});
