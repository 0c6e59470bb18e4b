const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push("sql");
config.resolver.assetExts.push("wasm");
// The teacher app is the workspace root, which Metro does not watch by itself.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
