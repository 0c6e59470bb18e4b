import { execSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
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

  let copy, manifest, plist;
  const generated = (...path) => read(copy, app.root, ...path);
  beforeAll(() => {
    copy = mkdtempSync(join(tmpdir(), "desktally-"));
    const own = ["app.json", "package.json", "metro.config.js", "assets"].map((file) =>
      join(app.root, file),
    );
    for (const file of [...own, "plugins"]) cpSync(file, join(copy, file), { recursive: true });
    symlinkSync(resolve("node_modules"), join(copy, "node_modules"), "junction");
    run("expo prebuild --no-install", join(copy, app.root));
    manifest = generated("android/app/src/main/AndroidManifest.xml");
    plist = generated("ios", app.name, "Info.plist");
  });
  afterAll(() => rmSync(copy, { recursive: true }));

  test("its iOS project starts in a scene", () => {
    expect(plist).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/);
    expect(generated("ios", app.name, "AppDelegate.swift")).not.toContain("UIWindow(frame:");
  });

  test("its Android release takes the school's key", () => {
    const gradle = generated("android/app/build.gradle");
    expect(gradle).toContain(app.id);
    expect(gradle).toMatch(/DESKTALLY_KEY_FILE[^]*signingConfig signingConfigs\.release/);
  });

  test("a changed address is not served from Metro's cache", () => {
    // Expo itself loads the .env beside an app, as the flag does here for the teacher's.
    const flag = app.root === "." ? "--env-file=.env" : "";
    const env = { ...process.env, EXPO_PUBLIC_API_URL: undefined };
    for (const address of ["https://one.example", "https://two.example"]) {
      writeFileSync(join(copy, ".env"), `EXPO_PUBLIC_API_URL=${address}`);
      const script = `node ${flag} -p "require('./metro.config').cacheVersion"`;
      expect(String(execSync(script, { cwd: join(copy, app.root), env }))).toContain(address);
    }
  });

  if (app.root === ".") {
    test("Android's backup and transfer take the database, and not the secure store", () => {
      const rulesOf = (attribute) =>
        generated(
          "android/app/src/main/res",
          `${new RegExp(`${attribute}="@(.+?)"`).exec(manifest)[1]}.xml`,
        );
      const all = rulesOf("fullBackupContent") + rulesOf("dataExtractionRules");
      for (const section of ["full-backup-content", "cloud-backup", "device-transfer"]) {
        const [rules] = new RegExp(`<${section}>[^]*</${section}>`).exec(all);
        expect(rules).toContain('<include domain="file" path="SQLite/"');
        expect(rules).toContain('<exclude domain="sharedpref" path="SecureStore.xml"');
      }
      expect(manifest).toContain('allowBackup="true"');
    });
  } else {
    test("its manifest removes the scanner's way to report", () => {
      expect(manifest).toMatch(/<service[^>]*TransportBackendDiscovery"[^>]*tools:node="remove"/);
    });
  }

  test("its generated manifests ask for the least, and allow no cleartext traffic", () => {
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
