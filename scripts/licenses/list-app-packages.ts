import { execSync } from "node:child_process";
import { z } from "zod";

/** Production dependencies of Expo and React Native that run only on the build machine or in a browser. */
const EXCLUDED_NAME_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist|schema-utils)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@jest\/|@types\/|babel-)/,
  /^(@expo\/expo-modules-macros-plugin|sf-symbols-typescript|type-fest)$/,
  /^(expo-modules-autolinking|hermes-compiler|metro-source-map|react-devtools-core)$/,
  /^(chalk|commander|convert-source-map|find-up|loose-envify|picocolors|plist|tinyglobby|ws|xml2js|yargs)$/,
  /^(@egjs\/hammerjs|@radix-ui\/react-tabs|badgin|fontfaceobserver|html2canvas|vaul)$/,
];

const installedPackageSchema = z.object({
  name: z.string(),
  license: z.string().catch(""),
  /** The package directory relative to the project root; empty for the project itself. */
  location: z.string(),
  dependencies: z.record(z.string(), z.string()).catch({}),
  /** The locations that all of the package's dependencies resolve to, peer and development ones included. */
  to: z.array(z.string()),
});

export type InstalledPackage = z.infer<typeof installedPackageSchema>;

export function queryInstalledPackages(): InstalledPackage[] {
  const output = execSync('npm query "*" --offline', { encoding: "utf8", maxBuffer: Infinity });
  return z.array(installedPackageSchema).parse(JSON.parse(output));
}

/** Returns the project's direct and transitive production dependencies that can reach the phone. */
export function listAppPackages(installedPackages: InstalledPackage[]): InstalledPackage[] {
  const reachedPackages = new Set(installedPackages.filter(({ location }) => location === ""));
  // Iterating over a Set also visits the elements that the loop adds.
  for (const dependent of reachedPackages) {
    installedPackages
      .filter(({ name, location }) => name in dependent.dependencies && dependent.to.includes(location))
      .filter(({ name }) => !EXCLUDED_NAME_PATTERNS.some((pattern) => pattern.test(name)))
      .forEach((dependency) => reachedPackages.add(dependency));
  }
  return [...reachedPackages].filter(({ location }) => location !== "");
}
