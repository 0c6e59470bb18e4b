const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push("sql");
// The address is compiled into the code, so another one must not be served from the cache.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? "";

module.exports = config;
