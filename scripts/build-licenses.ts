import { writeFileSync } from "node:fs";
import { buildLicenseCatalog } from "./licenses/build-license-catalog";
import { queryInstalledPackages } from "./licenses/list-app-packages";

const OUTPUT_PATH = "assets/licenses.json";

const catalog = buildLicenseCatalog(queryInstalledPackages());
writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalog)}\n`);
console.log(`Wrote the licences of ${catalog.packages.length} packages to ${OUTPUT_PATH}.`);
