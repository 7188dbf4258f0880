import { builtinModules } from "node:module";
import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx,android.tsx}", "e2e/**"];
const JAVASCRIPT_FILES = ["**/*.{js,mjs}"];
const NODE_MODULES = { regex: `^(node:|(${builtinModules.join("|")})$)`, message: "Phones have no Node modules." };
const MISSING_IN_HERMES = "Hermes lacks this API, or its result depends on the operating system.";

export default defineConfig(
  globalIgnores(["android", "ios", "dist", ".cache", "**/.expo", "test-results", "playwright-report", "expo-env.d.ts"]),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: import.meta.dirname } },
    plugins: { "import-x": importX, "react-hooks": reactHooks },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/ignore": ["node_modules"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      curly: "error",
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "max-lines": ["error", 300],
      "react-hooks/exhaustive-deps": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      // A synchronous implementation of an asynchronous interface is `async`, so that it rejects instead of throwing.
      "@typescript-eslint/require-await": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "./core", from: ["./src", "./server", "./dev"] },
            { target: "./server", from: ["./src", "./dev"] },
            { target: ["./src", "./index.ts"], from: ["./server", "./dev"] },
            { target: "./src/lib", from: ["./src/features", "./src/app"] },
            { target: "./src/features", from: "./src/app" },
          ],
        },
      ],
    },
  },
  {
    files: ["core/**", "src/**", "index.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", "window", "document", "localStorage", "navigator", "Buffer"],
      "no-restricted-imports": [
        "error",
        {
          paths: ["lodash", "date-fns"].map((name) => ({ name, message: `Import from "${name}/<function>".` })),
          patterns: [NODE_MODULES, { group: ["expo-constants"], message: "It is installed only for expo-router." }],
        },
      ],
      "no-restricted-properties": [
        "error",
        ...["toSorted", "localeCompare", "toLocaleLowerCase", "toLocaleUpperCase"].map((property) => ({
          property,
          message: MISSING_IN_HERMES,
        })),
        ...["Object", "Map"].map((object) => ({ object, property: "groupBy", message: MISSING_IN_HERMES })),
        ...["PluralRules", "Segmenter", "Collator", "RelativeTimeFormat", "ListFormat"].map((property) => ({
          object: "Intl",
          property,
          message: MISSING_IN_HERMES,
        })),
      ],
    },
  },
  {
    files: ["core/**"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^@?(react|expo)", message: "core is plain TypeScript." }] },
      ],
    },
  },
  { files: [...TEST_FILES, ...JAVASCRIPT_FILES], extends: [tseslint.configs.disableTypeChecked] },
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  { files: ["e2e/**"], rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] } },
  {
    files: JAVASCRIPT_FILES,
    languageOptions: {
      globals: { __dirname: "readonly", module: "writable", require: "readonly", jest: "readonly" },
    },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
