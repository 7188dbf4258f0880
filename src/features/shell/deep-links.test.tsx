import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { array, assert, asyncProperty, constantFrom, oneof, string, tuple } from "fast-check";
import { readdirSync } from "node:fs";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import { createGuide } from "@/dev/testing/test-reference-content";
import { publishRelease } from "@/dev/testing/test-release";

const content = { entries: [createEntry("dewe", "köy")], guide: createGuide({ Alfabe: "Harfler." }) };

/** The path of each route file, such as `/entry/[entryId]`. */
const ROUTE_PATTERNS = readdirSync("src/app", { recursive: true })
  .sort()
  .filter((path) => path.endsWith(".tsx") && !path.endsWith("_layout.tsx"))
  .map((path) => `/${path.replaceAll("\\", "/").replace(/\(tabs\)\/|(index)?\.tsx$/g, "")}`);

const APP_PARAMETER_NAMES = ["query", "list", "kind", "name", "entryId", "headword", "headwordLanguage", "blockIndex"];
const NAVIGATOR_PARAMETER_NAMES = ["screen", "params", "state", "initial", "path"];
const VALID_VALUES = ["dewe", "entry", "correction", "missing", "history", "tag", "0", content.guide.at(-1).id];

const textArbitrary = oneof(string({ minLength: 1 }), string({ unit: "binary", minLength: 1 }));
const valueArbitrary = oneof(constantFrom(...VALID_VALUES), textArbitrary).map(encodeURIComponent);
const parameterArbitrary = tuple(
  constantFrom(...APP_PARAMETER_NAMES, ...NAVIGATOR_PARAMETER_NAMES),
  array(valueArbitrary, { minLength: 1, maxLength: 2 }),
).map(([name, values]) => values.map((value) => `${name}=${value}`).join("&"));

function createUrlArbitrary(routePattern) {
  const segments = routePattern
    .split("/")
    .map((segment) => (/^[[+]/.test(segment) ? valueArbitrary : constantFrom(segment)));
  return tuple(tuple(...segments), array(parameterArbitrary, { minLength: 4 })).map(
    ([path, parameters]) => `${path.join("/")}?${parameters.join("&")}`,
  );
}

test.each(ROUTE_PATTERNS)("shows a screen for %s with arbitrary and repeated parameters", async (routePattern) => {
  const device = createTestDevice(content);
  // The router warns when a query repeats a path parameter.
  jest.spyOn(console, "warn").mockReturnValue();

  const property = asyncProperty(createUrlArbitrary(routePattern), async (url) => {
    await renderApp(device, url);
    await advanceTime(200);

    expect(screen.queryByText("Something went wrong")).toBeNull();
    expect(screen.getAllByRole("button")).not.toHaveLength(0);
  }).afterEach(() => screen.unmount());

  await assert(property, { seed: ROUTE_PATTERNS.indexOf(routePattern), numRuns: 2, endOnFailure: true });
});

test("opens a launch link after the first download", async () => {
  const device = createTestDevice(null);
  publishRelease(device, content);
  await renderApp(device, "/entry/dewe");

  await pressControl(/^Download/);

  expect(await screen.findByRole("heading", { name: "dewe" })).toBeOnTheScreen();
});

test("closes an open sheet when a link opens another screen", async () => {
  await renderApp(createTestDevice(content), "/settings");
  await pressControl("Theme");

  await act(async () => router.push("/entry/dewe"));
  await screen.findByRole("heading", { name: "dewe" });

  expect(screen.queryByRole("radio", { name: "Dark", includeHiddenElements: true })).toBeNull();
});
