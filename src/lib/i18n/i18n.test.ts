import { getLocales } from "expo-localization";
import { formatBytes, formatRelativeDate } from "./format";
import { applyLanguageSetting, i18n } from "./i18n";

/** Maps each key path of `strings` to the sorted names of its interpolated values. */
function listPlaceholders(strings, prefix = "") {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, [...new Set(value.match(/(?<={{)\w+/g))].filter((name) => name !== "count").sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test("Turkish and English have the same keys and placeholders", () => {
  const [turkish, english] = ["tr", "en"].map((language) =>
    Object.fromEntries(listPlaceholders(i18n.getResourceBundle(language, "translation"))),
  );

  expect(english).toEqual(turkish);
});

test("falls back to Turkish when the device language is not supported", () => {
  getLocales.mockReturnValueOnce([{ languageCode: "de" }]);

  applyLanguageSetting("system");

  expect(i18n.t("common.settings")).toBe("Ayarlar");
});

test("selects plural forms without Intl.PluralRules, which Hermes lacks", () => {
  const spy = jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
    throw new TypeError("Intl.PluralRules is not a constructor");
  });
  applyLanguageSetting("en");

  const texts = [1, 2].map((count) => i18n.t("common.wordCount", { count }));
  spy.mockRestore();

  expect(texts).toEqual(["1 word", "2 words"]);
});

test("formats a size with the Turkish decimal comma", () => {
  applyLanguageSetting("tr");

  expect(formatBytes(18_400_000)).toBe("18,4\u00a0MB");
});

test.each([
  ["2027-01-09", "Bugün"],
  ["2027-01-08", "Dün"],
  ["2027-01-04", "4 Ocak"],
  ["2026-12-31", "31 Aralık 2026"],
])("formats %s as %s on 2027-01-09", (date, expected) => {
  applyLanguageSetting("tr");

  expect(formatRelativeDate(date, "2027-01-09")).toBe(expected);
});
