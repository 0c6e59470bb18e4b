import { listRecords } from "../../src/db/records";
import { seedClass } from "./classes";
import { deliver, openPhone } from "./phone";
import { startTestServer } from "./server";

export const recordsOf = (phone) => phone.read((db) => listRecords(db, {}));

/** Does `work` as if `ms` from now. */
export function later(ms, work) {
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + ms);
  return work().finally(() => clock.mockRestore());
}

export async function syncInTurn(...phones) {
  for (const phone of phones) {
    phone.around = deliver;
    expect(await phone.run()).toEqual({ is: "synced" });
  }
}

/** Hands each test two phones that share an account and a class, and a slot of that class. */
export function withTwoPhones(receive) {
  let server, phones;
  beforeAll(async () => (server = await startTestServer()));
  afterAll(() => server.close());

  async function newPhone(token) {
    const phone = await openPhone(server.url);
    if (token) phone.vault.set("syncToken", token);
    phones.push(phone);
    return phone;
  }

  beforeEach(async () => {
    server.switches.status = null;
    phones = [];
    const [a, b] = [await newPhone(), await newPhone()];
    const slot = await a.write((db) => seedClass(db));
    await a.run();
    const token = await a.sync.token();
    await b.sync.join(token);
    await b.run();
    receive({ server, a, b, slot, token, newPhone });
  });

  afterEach(async () => {
    jest.restoreAllMocks();
    for (const phone of phones) await phone.sync.stop();
  });
}
