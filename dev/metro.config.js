const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const IMPORTED_ROOT_DIRECTORIES = ["assets", "core", "locales", "src"];

const config = getDefaultConfig(__dirname);
config.watchFolders.push(...IMPORTED_ROOT_DIRECTORIES.map((name) => path.join(__dirname, "..", name)));
// expo-sqlite loads SQLite as a WebAssembly asset in the browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
