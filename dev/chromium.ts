import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Starts the Chromium that CHROMIUM_PATH names, or the one on PATH, with its own traffic off. */
export function launchOptions(...extraArgs: string[]) {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return {
    executablePath,
    args: [
      "--disable-quic",
      "--disable-background-networking",
      "--disable-component-update",
      ...extraArgs,
    ],
  };
}
