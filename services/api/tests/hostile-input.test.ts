import { readClientFrame } from "@desktally/core/pairing/frames";
import { MESSAGES } from "@desktally/core/pairing/messages";
import { readPacket } from "@desktally/core/pairing/packets";
import { readTagged } from "@desktally/core/pairing/tagged";
import { openAccount } from "../../../tests/support/account";
import { hostileJson, hostilePush } from "../../../tests/support/hostile";
import { hasPostgres, throwawayDatabase } from "../../../tests/support/postgres";
import { spawnServer } from "../../../tests/support/process";
import { fc } from "../../../tests/support/properties";

const runs = { numRuns: Number(process.env.SEEDS ?? 60), endOnFailure: true };

(hasPostgres ? test : test.skip)(
  "with a heap of 300 MB, the server answers any push briefly and stores none of it",
  async () => {
    const database = await throwawayDatabase();
    const server = await spawnServer({
      DATABASE_URL: database.url,
      NODE_OPTIONS: "--max-old-space-size=300",
    });
    try {
      const account = await openAccount(server.url);
      const refused = fc.asyncProperty(hostilePush, async (body) => {
        const response = await account.send("/sync/push", { method: "POST", body });
        expect([200, 400, 413]).toContain(response.status);
        expect((await response.text()).length).toBeLessThan(1000);
      });
      await fc.assert(refused, runs);
      expect(await account.pullAll()).toEqual([]);
    } finally {
      await server.stop();
      await database.drop();
    }
  },
);

const key = `${"A".repeat(43)}=`;
const grant = {
  className: "7B",
  subject: "Math",
  date: "2025-03-04",
  studentCount: 3,
  vacantSeats: [],
};

test.each([
  ["frame", readClientFrame, { type: "enter", deviceId: "phone", code: "111111" }],
  [
    "packet",
    (text) => readPacket(Buffer.from(text).toString("base64")),
    { type: "reveal", key, nonce: key, sealed: { counter: 1, nonce: "", box: "" } },
  ],
  ["message", (text) => readTagged(MESSAGES, () => text), { type: "grant", payload: grant }],
  ["count", (text) => readTagged(MESSAGES, () => text), { type: "submit", payload: { marks: [] } }],
])("a %s that is deep or long is not read", (_, read, sample) => {
  fc.assert(
    fc.property(hostileJson([sample], 50_000), (text) => {
      fc.pre(text.length > 10_000 || /\[{9}|(\{"a":){9}/.test(text));
      expect(read(text)).toBeNull();
    }),
    runs,
  );
});
