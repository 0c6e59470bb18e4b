// Bundles the server into dist/server, which runs with Node alone.
const { buildSync } = require("esbuild");
const { cpSync } = require("node:fs");

const out = "../../dist/server";
buildSync({
  entryPoints: ["src/main.ts"],
  outfile: `${out}/server.cjs`,
  bundle: true,
  platform: "node",
  target: "node20",
});
cpSync("src/postgres/migrations", `${out}/migrations`, { recursive: true });
