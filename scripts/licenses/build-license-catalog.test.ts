import committedCatalog from "@/assets/licenses.json";
import { dependencies } from "@/package.json";
import { buildLicenseCatalog } from "./build-license-catalog";
import { queryInstalledPackages } from "./list-app-packages";

const catalog = buildLicenseCatalog(queryInstalledPackages());
const packageNames = catalog.packages.map(({ name }) => name);

function getLicenseText(packageName) {
  const { paragraphIndexes } = catalog.packages.find(({ name }) => name === packageName);
  return paragraphIndexes.map((index) => catalog.paragraphs[index]).join("\n");
}

test("assets/licenses.json equals the output of npm run build:licenses", () => {
  expect(committedCatalog).toEqual(catalog);
});

test("lists every direct dependency of the app", () => {
  expect(packageNames).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

test("lists a transitive dependency", () => {
  expect(packageNames).toContain("@tanstack/query-core");
});

test.each(["@expo/cli", "@babel/core", "metro", "jest", "fastify"])(
  "omits %s, which never reaches the phone",
  (name) => {
    expect(packageNames).not.toContain(name);
  },
);

test.each([
  ["@expo-google-fonts/literata", "SIL OPEN FONT LICENSE"],
  ["@expo-google-fonts/ibm-plex-sans", "SIL OPEN FONT LICENSE"],
  ["Material Design Icons", "Fonts: Apache 2.0"],
])("includes the font licence of %s", (name, expectedText) => {
  expect(getLicenseText(name)).toContain(expectedText);
});
