const { getDefaultConfig } = require("expo/metro-config");
const { existsSync } = require("node:fs");
const { join } = require("node:path");

// Expo looks for .env only in this folder, and both apps share the one above it.
const sharedSettings = join(__dirname, "../.env");
if (existsSync(sharedSettings)) process.loadEnvFile(sharedSettings);

const config = getDefaultConfig(__dirname);
// The address is compiled into the code, so another one must not be served from the cache.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? "";

module.exports = config;
