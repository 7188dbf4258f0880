const INTEGRATION_TEST_PATTERN = "\\.integration\\.test\\.tsx?$";

// Jest loads CommonJS, so packages that ship only ES modules or JSX are transformed.
const NODE_TRANSFORMED_PACKAGES = ["marked", "p-limit", "p-map", "yocto-queue"];
const PHONE_TRANSFORMED_PACKAGES = [
  ...NODE_TRANSFORMED_PACKAGES,
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@gorhom",
];

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
};

const nodeOptions = {
  ...sharedOptions,
  roots: ["<rootDir>/core", "<rootDir>/dev", "<rootDir>/scripts", "<rootDir>/server"],
  testEnvironment: "node",
  transform: {
    "\\.[jt]sx?$": ["@swc/jest", { jsc: { target: "es2022", transform: { react: { runtime: "automatic" } } } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${NODE_TRANSFORMED_PACKAGES.join("|")})`],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setup-phone-tests.js"],
    transformIgnorePatterns: [`/node_modules/(?!${PHONE_TRANSFORMED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  // The first screen test of a file transforms and loads every route.
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    { ...nodeOptions, displayName: "node", testPathIgnorePatterns: ["/node_modules/", INTEGRATION_TEST_PATTERN] },
    { ...nodeOptions, displayName: "server", testRegex: INTEGRATION_TEST_PATTERN },
    createPhoneProject("android"),
    createPhoneProject("ios"),
  ],
};
