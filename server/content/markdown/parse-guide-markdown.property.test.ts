import fc from "fast-check";
import attempt from "lodash/attempt";
import { MarkdownError } from "./markdown-error";
import { parseGuideMarkdown } from "./parse-guide-markdown";

const PARAMETERS = { seed: 20270321, numRuns: 2000 };
// Each "W" becomes a unique word, so that a lost, repeated or reordered one is detected.
const FRAGMENTS = [
  "W",
  "W",
  "W ",
  " ",
  "\n",
  "\n\n",
  "_",
  "_W_",
  "**W**",
  "- ",
  "1. ",
  "> ",
  "## ",
  " = ",
  " | ",
  "\\",
  "\\|",
  "[",
  "]: ",
  "\n|---|---|\n",
  "- Böyle yaz: ",
  "\n- Böyle değil: ",
];
const VALID_BLOCKS = [
  "W _W**W**_ **W**",
  "## W",
  "> W _W_",
  "- W\n- W",
  "- _W_ = W",
  "- Böyle yaz: _W_\n- Böyle değil: _W_",
  "| W | W |\n|---|---|\n| W | _W_ = W |",
];

function generateMarkdown(parts, separator) {
  return fc
    .array(fc.constantFrom(...parts), { maxLength: 12 })
    .map((selectedParts) => selectedParts.join(separator).replaceAll("W", (_match, offset) => `ê${offset}x`));
}

function listWords(text) {
  return text.match(/ê\d+x/g);
}

test("keeps every word of any sequence of supported blocks, in order", () => {
  const property = fc.property(generateMarkdown(VALID_BLOCKS, "\n\n"), (markdown) => {
    expect(listWords(JSON.stringify(parseGuideMarkdown(markdown)))).toEqual(listWords(markdown));
  });

  fc.assert(property, { ...PARAMETERS, numRuns: 200 });
});

test("either refuses arbitrary markup with a MarkdownError or keeps every word", () => {
  const property = fc.property(generateMarkdown(FRAGMENTS, ""), (markdown) => {
    const result = attempt(parseGuideMarkdown, markdown);
    fc.pre(!(result instanceof MarkdownError));

    expect(result).toBeInstanceOf(Array);
    expect(listWords(JSON.stringify(result))).toEqual(listWords(markdown));
  });

  fc.assert(property, PARAMETERS);
});
