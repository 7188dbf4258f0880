import { render, screen } from "@testing-library/react-native";
import { applyLanguageSetting } from "@/src/lib/i18n/i18n";
import { AppText } from "./app-text";

test.each([
  ["headword", "en"],
  ["body", "tr"],
])("breaks the fi ligature in the %s variant with the interface language %s", (variant, language) => {
  applyLanguageSetting(language);

  render(<AppText variant={variant}>fil</AppText>);

  expect(screen.getByText("f\u200Cil")).toBeOnTheScreen();
});

test("leaves English text unchanged", () => {
  applyLanguageSetting("en");

  render(<AppText>file</AppText>);

  expect(screen.getByText("file")).toBeOnTheScreen();
});

test("leaves selectable text unchanged", () => {
  render(
    <AppText selectable variant="zazaki">
      fil
    </AppText>,
  );

  expect(screen.getByText("fil")).toBeOnTheScreen();
});
