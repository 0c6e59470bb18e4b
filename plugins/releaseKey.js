const { withAppBuildGradle } = require("expo/config-plugins");

const SIGNING = `
if (project.hasProperty('DESKTALLY_KEY_FILE')) {
    android {
        signingConfigs {
            release {
                storeFile file(DESKTALLY_KEY_FILE)
                storePassword DESKTALLY_KEY_PASSWORD
                keyAlias 'desktally'
                keyPassword DESKTALLY_KEY_PASSWORD
            }
        }
        buildTypes {
            release {
                signingConfig signingConfigs.release
            }
        }
    }
}
`;

function addSigning(config) {
  if (!config.modResults.contents.includes(SIGNING)) config.modResults.contents += SIGNING;
  return config;
}

/** Signs Android release builds with the school's own key, once Gradle is told of one. See docs/rollout.md. */
module.exports = (config) => withAppBuildGradle(config, addSigning);
