const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const releaseConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
config.watchFolders.push(path.dirname(__dirname));
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
