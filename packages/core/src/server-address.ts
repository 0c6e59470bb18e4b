/** The server's address from a build's setting, or null if it is missing or would go unencrypted. */
export function serverAddress(setting: string | undefined, { allowHttp }: { allowHttp: boolean }) {
  const address = (setting ?? "").trim().replace(/\/+$/, "");
  return (allowHttp ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/).test(address) ? address : null;
}
