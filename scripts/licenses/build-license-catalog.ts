import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { type InstalledPackage, listAppPackages } from "./list-app-packages";

const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

interface LicenseCatalog {
  packages: { name: string; license: string; paragraphIndexes: number[] }[];
  /** Each distinct paragraph once. Most licence texts differ only in their copyright line. */
  paragraphs: string[];
}

export function buildLicenseCatalog(installedPackages: InstalledPackage[]): LicenseCatalog {
  // The icon font's package carries only the licence of its code. The icons' own package has that of the font.
  const iconFont = installedPackages
    .filter(({ name }) => name === "@mdi/js")
    .map((iconPackage) => ({ ...iconPackage, name: "Material Design Icons" }));
  const sortedPackages = sortBy(
    [...listAppPackages(installedPackages), ...iconFont],
    [({ name }) => name.toLowerCase(), "location"],
  );
  const licenses = uniqBy(sortedPackages, "name").map(({ name, license, location }) => ({
    name,
    license,
    paragraphs: readLicenseParagraphs(location),
  }));
  const distinctParagraphs = [...new Set(licenses.flatMap(({ paragraphs }) => paragraphs))];
  return {
    packages: licenses.map(({ name, license, paragraphs }) => ({
      name,
      license,
      paragraphIndexes: paragraphs.map((paragraph) => distinctParagraphs.indexOf(paragraph)),
    })),
    paragraphs: distinctParagraphs,
  };
}

/** Joins hard-wrapped lines, so that a phone can wrap the text to its own width. */
function readLicenseParagraphs(packageDirectory: string): string[] {
  return readdirSync(packageDirectory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .flatMap((fileName) => readFileSync(path.join(packageDirectory, fileName), "utf8").split(/\n[\s=-]*\n/))
    .map((paragraph) => paragraph.replaceAll(/\s+/g, " ").trim())
    .filter((paragraph) => paragraph !== "");
}
