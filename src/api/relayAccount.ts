import type { SecretName, Secrets } from "../types/device";
import type { Client } from "./client";

/**
 * The tokens to try on the relay, in order: sync's, then one kept for the relay alone, then a new one.
 * So a session works with sync off, and nothing is uploaded to the account that it uses.
 */
export const relayTokenSources = (
  client: Client,
  secrets: Secrets,
): [SecretName, () => Promise<string | null>][] => [
  ["syncToken", () => secrets.get("syncToken").catch(() => null)],
  ["relayToken", () => secrets.get("relayToken").catch(() => null)],
  [
    "relayToken",
    async () => {
      const { token } = await client.createAccount();
      await secrets.set("relayToken", token);
      return token;
    },
  ],
];
