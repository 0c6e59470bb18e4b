import { deletionOf, openAccount, tombstoneOf, wireClass } from "../../../tests/support/account";
import { everythingStored } from "../../../tests/support/postgres";
import { onBothStores, startTestServer } from "../../../tests/support/server";

onBothStores((postgres) => {
  const { classRoom, subject, record } = wireClass("七年級 👩‍🏫");
  let server, account;
  beforeAll(async () => (server = await startTestServer({ postgres })));
  afterAll(() => server.close());
  beforeEach(async () => (account = await openAccount(server.url)));

  test("what is pushed comes back, records before their class too, and a repeat changes nothing", async () => {
    const items = [record(), subject, classRoom];
    const first = await account.push(...items.map((item) => ({ ...item, extra: "not stored" })));
    expect(first).toMatchObject({
      accepted: items.map(({ id }) => id),
      overwritten: [],
      rejected: [],
    });
    const page = await account.pull();
    expect(page.records).toEqual(items);
    expect((await account.push(...items)).accepted).toEqual(first.accepted);
    expect(await account.pull(page.next)).toMatchObject({
      records: [],
      next: page.next,
      more: false,
    });
  });

  test.each([
    ["an ordinary edit", { at: 9, base: 5 }, "device", null],
    ["a newer edit of an older version", { at: 9, base: 0 }, "device", true],
    ["an older edit", { at: 3, base: 0 }, "server", true],
    ["an edit at the very same time", { at: 5, base: 0 }, "server", true],
    ["a resent version that the server's was built on", { at: 0 }, "server", false],
  ])("%s", async (_, times, kept, conflict) => {
    const versions = {
      server: record({ seats: "svss", at: 5, base: 0 }),
      device: record({ seats: "nvnn", ...times }),
    };
    await account.push(record(), versions.server);
    const { overwritten } = await account.push(versions.device);
    expect(overwritten).toMatchObject(
      conflict === null ? [] : [{ id: record().id, kept, conflict, item: versions.server }],
    );
    expect(await account.pullAll()).toMatchObject([versions[kept]]);
  });

  test("a deleted day stays deleted against the save that it removed, and can be checked anew", async () => {
    const tombstone = tombstoneOf(record(), 5, 0);
    await account.push(record(), tombstone, record());
    expect(await account.pullAll()).toMatchObject([tombstone]);
    await account.push(record({ at: 6 }));
    expect(await account.pullAll()).toMatchObject([record({ at: 6 })]);
  });

  test.each([
    ["class", classRoom, []],
    ["subject", subject, [classRoom]],
  ])(
    "a %s's tombstone takes the children that it had seen, and turns away later ones",
    async (_, parent, survivors) => {
      const tombstone = deletionOf(parent, [parent]);
      await account.push(classRoom, subject, record());
      await account.push(record({ day: 1 }), tombstone);
      const late = await account.push(
        { ...parent, updatedAt: new Date().toISOString() },
        record({ day: 2 }),
      );
      expect(late.overwritten).toMatchObject(
        Array(2).fill({ item: { id: parent.id, deleted: true } }),
      );
      expect(await account.pull()).toMatchObject({
        records: [...survivors, { ...tombstone, seen: expect.arrayContaining(tombstone.seen) }],
        totals: { count: survivors.length + 1 },
      });
    },
  );

  test("a field that a push does not mention stays as it is", async () => {
    await account.push({ ...classRoom, colour: "red", seatsPerRow: 7 });
    const { kind, id, updatedAt: baseUpdatedAt } = classRoom;
    await account.push({
      kind,
      id,
      deleted: false,
      baseUpdatedAt,
      updatedAt: new Date().toISOString(),
      name: "7C",
    });
    expect(await account.pullAll()).toMatchObject([
      { name: "7C", colour: "red", seatsPerRow: 7, vacantSeats: [2] },
    ]);
  });

  test("large tombstones come whole, a few to a page", async () => {
    const seen = Array(50_000).fill(1_741_046_400_000);
    for (let count = 0; count < 6; count++)
      await account.push({ ...tombstoneOf(wireClass().classRoom), seen });
    expect((await account.pull()).records).toHaveLength(postgres ? 3 : 6);
    expect((await account.pullAll()).map((item) => item.seen.length)).toEqual(
      Array(6).fill(50_000),
    );
  });

  test("a pull of one kind leaves out the others", async () => {
    await account.push(record(), subject, classRoom);
    expect((await (await account.send("/sync/pull?kind=class")).json()).records).toEqual([
      classRoom,
    ]);
  });

  const mark = (seat, status = "late") => ({ seat, status });
  test.each([
    [{ ...record(), date: "2025-02-30" }, "date must be a real date"],
    [{ ...record(), marks: [mark(1), mark(3), mark(61)] }, "seats from 1 to 4"],
    [{ ...record(), studentCount: 61 }, "from 1 to 60"],
    [{ ...record(), marks: [mark(1), mark(3), mark(3)] }, "seat 3 is marked twice"],
    [{ ...record(), marks: [mark(1), mark(2), mark(3)] }, "seat 2 is vacant"],
    [{ ...record(), marks: [mark(1)] }, "every active seat"],
    [{ ...record(), marks: [mark(1, "vacant")] }, "unknown status"],
    [{ ...record(), marks: [null] }, "seats from 1 to 4"],
    [{ ...record(), id: subject.id }, `id must be ${record().id}`],
    [{ ...record(), classId: "7B" }, "classId must be a lower-case UUID"],
    [{ ...record(), updatedAt: "2999-01-01T00:00:00Z" }, "five minutes ahead"],
    [{ ...record(), updatedAt: "yesterday" }, "updatedAt must be an ISO 8601 time"],
    [{ ...classRoom, name: "7\0B" }, "control characters"],
    [{ ...classRoom, name: "7\ud800" }, "control characters"],
    [{ ...classRoom, name: "x".repeat(31) }, "at most 30 characters"],
    [{ ...classRoom, name: null }, "name"],
    [{ ...classRoom, vacantSeats: [1, 2, 3, 4] }, "at least one seat"],
    [{ ...subject, id: record({ day: 1 }).id }, "already belongs to a record"],
    [{ ...subject, kind: "constructor" }, "kind must be one of"],
    [null, "item must be an object"],
  ])("an invalid item is rejected alone (%#)", async (item, reason) => {
    const result = await account.push(record({ day: 1 }), item);
    expect(result.rejected).toMatchObject([
      { id: item?.id ?? null, reason: expect.stringContaining(reason) },
    ]);
    expect(await account.pullAll()).toEqual([record({ day: 1 })]);
  });

  test.each([
    ["/sync/push", 400, "not valid JSON", "[{"],
    ["/sync/push", 400, "must be an array", "{}"],
    ["/sync/push", 413, "at most 500 items", JSON.stringify(Array(501).fill(0))],
    ["/sync/push", 413, "over 2 MB", " ".repeat(2_200_000)],
    ["/sync/pull?since=2025-02-30T00:00:00Z", 400, "since must be", undefined],
    ["/sync/pull?since=", 400, "since must be", undefined],
    ["/nowhere", 404, "no such route", undefined],
  ])("%s answers %i, %s", async (path, status, cause, body) => {
    const response = await account.send(path, body && { method: "POST", body });
    expect([response.status, (await response.json()).error]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
  });

  test("one account neither reads nor overwrites another's items, even with the same ids", async () => {
    await account.push(classRoom, subject, record());
    const other = await openAccount(server.url);
    expect(await other.pullAll()).toEqual([]);
    expect(
      (await other.push(record({ seats: "nvnn", at: 9 }), tombstoneOf(classRoom, 9))).overwritten,
    ).toEqual([]);
    await other.send("/accounts/me", { method: "DELETE" });
    expect(await account.pullAll()).toEqual([classRoom, subject, record()]);
  });

  test("a deleted account leaves nothing, and its token is refused", async () => {
    await account.push(wireClass("Erased class").classRoom);
    if (postgres) expect(await everythingStored(server.databaseUrl)).not.toContain(account.token);
    expect((await account.send("/accounts/me", { method: "DELETE" })).status).toBe(204);
    await expect(account.pull()).rejects.toThrow("401");
    expect((await fetch(`${server.url}/sync/pull`)).status).toBe(401);
    if (postgres) expect(await everythingStored(server.databaseUrl)).not.toContain("Erased class");
  });

  test("a full account takes edits and refuses new items", async () => {
    await account.push(record());
    const { lockAccount } = server.store;
    jest
      .spyOn(server.store, "lockAccount")
      .mockImplementationOnce((id, work) =>
        lockAccount(id, (locked) =>
          work({ ...locked, totals: { ...locked.totals, count: 199_999 } }),
        ),
      );
    const result = await account.push(
      record({ day: 1 }),
      record({ day: 2 }),
      record({ at: 1, base: 0 }),
    );
    expect(result.rejected).toEqual([
      { id: record({ day: 2 }).id, reason: expect.stringContaining("full") },
    ]);
    expect(result.accepted).toHaveLength(2);
  });

  test("four writers and a paging reader miss no row", async () => {
    let writing = true;
    const writers = Promise.all(
      [0, 1, 2, 3].map(async (writer) => {
        for (let batch = 0; batch < 25; batch++) {
          await account.push(
            ...Array.from({ length: 40 }, (_, i) =>
              record({ day: writer * 1000 + batch * 40 + i }),
            ),
          );
        }
      }),
    ).finally(() => (writing = false));

    const seen = [];
    for (let page = {}, last = false; !last || page.more;) {
      last = !writing;
      page = await account.pull(page.next);
      seen.push(...page.records.map(({ id }) => id));
      if (page.records.length === 0) await new Promise((resolve) => setTimeout(resolve, 30));
    }
    await writers;
    expect([seen.length, new Set(seen).size]).toEqual([4000, 4000]);
    const response = await account.send("/sync/pull");
    expect([
      response.headers.get("Content-Encoding"),
      (await response.json()).records.length,
    ]).toEqual(["gzip", 500]);
  });
});

test.each([
  [false, 429],
  [true, 201],
])(
  "with trustProxy %s, a 301st account from another forwarded address gets %i",
  async (trustProxy, status) => {
    const server = await startTestServer({ postgres: false, trustProxy });
    const create = async (forwarded) =>
      (
        await fetch(`${server.url}/accounts`, {
          method: "POST",
          headers: { "X-Forwarded-For": forwarded },
        })
      ).status;
    for (let count = 0; count < 300; count++)
      expect(await create(`claimed-${count}, school`)).toBe(201);
    expect([await create("school"), await create("elsewhere")]).toEqual([429, status]);
    await server.close();
  },
);
