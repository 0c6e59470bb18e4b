import { RateLimiterMemory } from "rate-limiter-flexible";
import { openAccount, wireClass } from "../../../tests/support/account";
import { startTestServer } from "../../../tests/support/server";
import { countedAddress } from "../src/address";

test.each([
  // peer, X-Forwarded-For, TRUST_PROXY, counted as
  ["127.0.0.1", "claimed, 192.0.2.7", undefined, "192.0.2.7"],
  ["::ffff:127.0.0.1", "192.0.2.7", undefined, "192.0.2.7"],
  ["::1", "2001:db8:1:2:3::4", undefined, "2001:db8:1:2::/64"],
  ["127.0.0.1", undefined, undefined, "127.0.0.1"],
  ["127.0.0.1", "192.0.2.7", false, "127.0.0.1"],
  ["::ffff:198.51.100.1", "192.0.2.7", undefined, "198.51.100.1"],
  ["198.51.100.1", "192.0.2.7", true, "192.0.2.7"],
  ["2001:DB8:1:2::ffff", undefined, undefined, "2001:db8:1:2::/64"],
])("%s forwarding %s with trust %s is counted as %s", (peer, forwarded, trust, counted) => {
  expect(countedAddress(peer, forwarded, trust)).toBe(counted);
});

test("an address that has added a million items today may edit them, and add none to any account", async () => {
  const server = await startTestServer({ postgres: false });
  const { record } = wireClass();
  const [account, other] = [await openAccount(server.url), await openAccount(server.url)];
  const counting = jest.spyOn(RateLimiterMemory.prototype, "consume");
  await account.push(record());
  await counting.mock.contexts.at(-1).penalty("127.0.0.1", 999_998);

  expect((await account.push(record({ day: 1 }))).accepted).toHaveLength(1);
  await expect(other.push(record())).rejects.toThrow(/^429.*new items a day/);
  expect(await other.pullAll()).toEqual([]);
  expect((await account.push(record({ at: 1, base: 0 }))).accepted).toHaveLength(1);
  await server.close();
});
