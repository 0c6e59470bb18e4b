import { execSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const APPS = [
  {
    name: "DeskTally",
    root: ".",
    id: "app.desktally.teacher",
    bundles: "dist/teacher",
    screen: "/src/screens/Check/index.tsx",
    foreign: /^\/(dev|helper|services)\/|expo-camera/,
    android: ["ACCESS_NETWORK_STATE", "ACCESS_WIFI_STATE", "INTERNET", "VIBRATE"],
    ios: ["LocalNetwork"],
  },
  {
    name: "DeskTallyHelper",
    root: "helper",
    id: "app.desktally.helper",
    bundles: "helper/dist",
    screen: "/helper/src/screens/Count/index.tsx",
    foreign: /^\/(dev|src|services)\/|^\/App|expo-secure-store|drizzle|pairing\/host/,
    android: ["CAMERA", "INTERNET", "VIBRATE"],
    ios: ["Camera", "LocalNetwork"],
  },
];

const read = (...path) => readFileSync(join(...path), "utf8");
const run = (command, cwd) =>
  execSync(`npx --no -- ${command}`, {
    cwd,
    stdio: "pipe",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
const found = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();

describe.each(APPS)("$name", (app) => {
  test.each(["ios", "android"])("its %s bundle holds its own code and no other's", (platform) => {
    const folder = join(app.bundles, "_expo/static/js", platform);
    const { sources } = JSON.parse(
      read(
        folder,
        readdirSync(folder).find((file) => file.endsWith(".hbc.map")),
      ),
    );
    expect(sources).toContain(app.screen);
    expect(sources.filter((source) => app.foreign.test(source))).toEqual([]);
  });

  test("its generated manifests ask for the least, and allow no cleartext traffic", () => {
    const copy = mkdtempSync(join(tmpdir(), "desktally-"));
    for (const file of ["app.json", "package.json", "assets"])
      cpSync(join(app.root, file), join(copy, file), { recursive: true });
    symlinkSync(resolve("node_modules"), join(copy, "node_modules"), "junction");
    run("expo prebuild --no-install", copy);
    const manifest = read(copy, "android/app/src/main/AndroidManifest.xml");
    const plist = read(copy, "ios", app.name, "Info.plist");
    expect(read(copy, "android/app/build.gradle")).toContain(app.id);
    rmSync(copy, { recursive: true });

    // Android merges in what each linked module asks for.
    const { modules } = JSON.parse(
      run("expo-modules-autolinking resolve -p android --json", app.root),
    );
    const sources = modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => join(sourceDir, "src/main")),
    );
    const merged =
      manifest +
      sources
        .filter((folder) => readdirSync(folder).includes("AndroidManifest.xml"))
        .map((folder) => read(folder, "AndroidManifest.xml"));
    const removed = found(manifest, /permission\.(\w+)"[^>]*tools:node="remove"/g);
    const asked = found(merged, /<uses-permission[^>]*permission\.(\w+)"/g);
    expect(asked.filter((permission) => !removed.includes(permission))).toEqual(app.android);
    expect(found(plist, /NS(\w+)UsageDescription/g)).toEqual(app.ios);
    expect(manifest).not.toContain("usesCleartextTraffic");
    expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });
});
