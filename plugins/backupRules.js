const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");
const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");

// expo-sqlite keeps its databases in files/SQLite. Another phone could not decrypt the secure store.
const RULES = `
  <include domain="file" path="SQLite/" />
  <include domain="sharedpref" path="." />
  <exclude domain="sharedpref" path="SecureStore.xml" />
`;

/** Android 11 and earlier read the first file, and later versions the second. */
const FILES = {
  backup_rules: `<full-backup-content>${RULES}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
<cloud-backup>${RULES}</cloud-backup>
<device-transfer>${RULES}</device-transfer>
</data-extraction-rules>`,
};

function writeRules(config) {
  const folder = join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  mkdirSync(folder, { recursive: true });
  for (const [name, rules] of Object.entries(FILES))
    writeFileSync(
      join(folder, `${name}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`,
    );
  return config;
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:fullBackupContent"] = "@xml/backup_rules";
  application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
  return config;
}

/** Puts the teacher's database in Android's backup and phone-to-phone transfer. */
module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, nameRules), ["android", writeRules]);
