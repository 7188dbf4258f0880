import { contributionFieldsSchema, MAX_FIELD_LENGTHS } from "./contribution";

function listIssues(fields) {
  const { error } = contributionFieldsSchema.safeParse(fields);
  return error?.issues.map(({ path, message }) => `${path.join(".")}=${message}`) ?? [];
}

test.each([
  [{ kind: "new_word", headword: "  " }, "headword"],
  [{ kind: "missing", headword: null }, "headword"],
  [{ kind: "pronunciation" }, "headword"],
  [{ kind: "correction", message: "Yanlış yazılmış." }, "headword"],
  [{ kind: "correction", entryId: "dewe" }, "message"],
  [{ kind: "contact", subject: "Öneri" }, "message"],
])("refuses %j because %s is required", (fields, expectedField) => {
  expect(listIssues(fields)).toEqual([`${expectedField}=required`]);
});

describe.each(Object.entries(MAX_FIELD_LENGTHS))("%s", (field, maxLength) => {
  const newWord = { kind: "new_word", headword: "dewe" };

  test(`accepts ${maxLength} letters, also when they are decomposed`, () => {
    expect(listIssues({ ...newWord, [field]: "e\u0302".repeat(maxLength) })).toEqual([]);
  });

  test(`refuses ${maxLength + 1} letters`, () => {
    expect(listIssues({ ...newWord, [field]: "ê".repeat(maxLength + 1) })).toEqual([`${field}=too_long`]);
  });
});

test.each(["de\u0000we", "de\u001Bwe", "de\uD800we"])("refuses the characters of %j", (headword) => {
  expect(listIssues({ kind: "new_word", headword })).toEqual(["headword=invalid_character"]);
});

test("keeps line breaks and emoji in a message", () => {
  const message = "Merhaba,\nteşekkürler 🌄";

  expect(contributionFieldsSchema.parse({ kind: "contact", message })).toMatchObject({ message });
});

test("turns blank and absent optional fields into null", () => {
  const fields = contributionFieldsSchema.parse({ kind: "new_word", headword: "dewe", turkish: " " });

  expect(fields).toMatchObject({ turkish: null, example: null });
});

test("takes the headword for Zazaki unless it is marked as Turkish", () => {
  expect(contributionFieldsSchema.parse({ kind: "missing", headword: "dewe" }).headwordLanguage).toBe("zza");
});

test("refuses an unknown kind", () => {
  expect(listIssues({ kind: "praise" })).toEqual(["kind=invalid"]);
});
