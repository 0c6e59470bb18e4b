import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";
import ipaddr from "ipaddr.js";

/** IPv4 inside IPv6 comes out as IPv4. */
const parse = (address: string) => (ipaddr.isValid(address) ? ipaddr.process(address) : null);

/** The address that limits are counted by. One IPv6 client has a whole /64 to choose from. */
export function countedAddress(
  peer: string,
  forwardedFor: string | undefined,
  trustProxy: boolean | undefined,
) {
  const isBelieved = trustProxy ?? parse(peer)?.range() === "loopback";
  // The last entry is the only one that the client could not have written.
  const address = (isBelieved && forwardedFor?.split(",").at(-1)?.trim()) || peer;
  const parsed = parse(address);
  if (parsed?.kind() !== "ipv6") return parsed?.toString() ?? address;
  return `${parsed.toNormalizedString().split(":", 4).join(":")}::/64`;
}

export const clientAddress = (c: Context, trustProxy: boolean | undefined) =>
  countedAddress(getConnInfo(c).remote.address ?? "", c.req.header("X-Forwarded-For"), trustProxy);
