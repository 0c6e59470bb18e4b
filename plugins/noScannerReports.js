const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** Google's datatransport library finds its uploader through this service, and drops events without one. */
const BACKEND_DISCOVERY =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

function removeBackend(config) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const others = (application.service ?? []).filter(
    ({ $ }) => $["android:name"] !== BACKEND_DISCOVERY,
  );
  application.service = [
    ...others,
    { $: { "android:name": BACKEND_DISCOVERY, "tools:node": "remove" } },
  ];
  return config;
}

/** Takes away the route by which the Android QR scanner sends Google its usage reports. */
module.exports = (config) => withAndroidManifest(config, removeBackend);
