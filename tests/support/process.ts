import { spawn } from "node:child_process";
import { once } from "node:events";
import { basename, dirname } from "node:path";

/** Starts the server that `npm run build` made, as a process of its own. */
export function spawnServer(settings, script = "dist/server/server.cjs") {
  const child = spawn(process.execPath, [basename(script)], {
    cwd: dirname(script),
    env: { PORT: "0", ...settings },
  });
  let errors = "";
  child.stderr.on("data", (data) => (errors += data));
  const exited = once(child, "close").then(([code]) => ({ code, errors }));
  const stop = (signal = "SIGTERM") => (child.kill(signal), exited);
  const listening = once(child.stdout, "data").then(
    ([line]) => `http://127.0.0.1:${JSON.parse(line).port}`,
  );
  return Promise.race([listening.then((url) => ({ url, pid: child.pid, stop })), exited]);
}
