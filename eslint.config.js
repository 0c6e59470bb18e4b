const { readdirSync, existsSync } = require("node:fs");
const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

/** An app's folders from the top down. Each may import only those after it. */
const LAYERS = ["navigation", "screens", "components", "hooks", "state", "api", "db"];
const TESTS = ["**/*.test.*", "**/tests/**", "e2e/**", "bench/**"];
const NOT_IN_HERMES = "The phones' engine, Hermes, lacks this in whole or in part.";
const TEACHER = ["./index.ts", "./App.tsx", "./src"];

function appZones(root) {
  const src = (folder) => `${root}/src/${folder}`;
  const screens = existsSync(src("screens")) ? readdirSync(src("screens")) : [];
  return [
    ...LAYERS.map((layer, depth) => ({
      target: src(layer),
      from: [`${root}/App.tsx`, src("device"), ...LAYERS.slice(0, depth).map(src)],
    })),
    { target: `${root}/App.tsx`, from: src("device") },
    {
      target: ["navigation", "screens", "components"].map(src),
      from: ["db", "api"].map(src),
      message: "Call an action in state/, or a query in hooks/.",
    },
    { target: ["wording", "types"].map(src), from: LAYERS.map(src) },
    ...screens.map((screen) => ({
      target: src(`screens/${screen}`),
      from: src("screens"),
      except: [`./${screen}`],
    })),
  ];
}

const zones = [
  ...appZones("."),
  ...appZones("./helper"),
  { target: TEACHER, from: ["./helper", "./services", "./dev"] },
  { target: "./helper", from: [...TEACHER, "./services", "./dev"] },
  { target: "./services", from: [...TEACHER, "./helper", "./packages/ui", "./dev"] },
  { target: "./packages", from: [...TEACHER, "./helper", "./services", "./dev"] },
  { target: "./packages/core", from: "./packages/ui" },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/migrations", "test-results", "playwright-report"]),
  expo,
  {
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
  },
  { ignores: TESTS, rules: { "import/no-restricted-paths": ["error", { zones }] } },
  {
    files: ["packages/core/**"],
    ignores: TESTS,
    rules: {
      "import/no-nodejs-modules": "error",
      "no-restricted-imports": ["error", { patterns: [{ regex: "^@?(react|expo)\\b" }] }],
    },
  },
  {
    files: ["index.ts", "App.tsx", "src/**", "helper/**", "packages/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "FinalizationRegistry", message: NOT_IN_HERMES },
        { name: "Intl", message: NOT_IN_HERMES },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: NOT_IN_HERMES },
        { object: "Object", property: "groupBy", message: NOT_IN_HERMES },
      ],
    },
  },
  {
    files: [...TESTS, "**/*.config.js", "plugins/**"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // Playwright reads a fixture's needs from its first parameter, even when it has none.
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
]);
