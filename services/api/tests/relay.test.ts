import { randomUUID } from "node:crypto";
import { openAccount } from "../../../tests/support/account";
import { spawnServer } from "../../../tests/support/process";
import { breakableRoute } from "../../../tests/support/proxy";
import { dial } from "../../../tests/support/relay";
import { onBothStores, startTestServer } from "../../../tests/support/server";

const bye = (reason) => ({ type: "bye", reason });

onBothStores((postgres) => {
  let server, token, teacher, sessionId;
  const host = (fields, id = randomUUID()) =>
    dial(server.url, { type: "host", token, code: "111111", ...fields }, id);
  const enter = (fields, url = server.url) =>
    dial(url, { type: "enter", deviceId: "phone", code: "111111", ...fields });
  const outcome = async (line) => (await line).answer.reason ?? "ready";

  beforeEach(async () => {
    server = await startTestServer({ postgres });
    ({ token } = await openAccount(server.url));
    teacher = await host();
    ({ sessionId } = teacher.answer);
  });
  afterEach(() => server.close());

  /** Sends a frame each way, and returns the name under which the teacher knows the helper. */
  async function exchange(helper) {
    helper.send({ type: "data", data: "dXA=" });
    const { peer, data } = await teacher.next();
    teacher.send({ type: "data", peer, data: "ZG93bg==" });
    expect([data, (await helper.next()).data]).toEqual(["dXA=", "ZG93bg=="]);
    return peer;
  }

  test("frames pass between the teacher and one helper, never between helpers", async () => {
    const [first, second] = [await enter(), await enter({ deviceId: "other" })];
    second.send({ type: "data", peer: await exchange(first), data: "aGk=" });
    expect((await teacher.next()).data).toBe("aGk=");
    teacher.send({ type: "end" });
    expect([await first.next(), await second.next()]).toEqual([bye("closed"), bye("closed")]);
  });

  test("a resume token brings back the same peer, and no other token does", async () => {
    const helper = await enter();
    const { resumeToken } = helper.answer;
    const peer = await exchange(helper);
    expect(await exchange(await dial(server.url, { type: "resume", sessionId, resumeToken }))).toBe(
      peer,
    );
    const forged = resumeToken.replace(peer, "teacher");
    expect(
      await outcome(dial(server.url, { type: "resume", sessionId, resumeToken: forged })),
    ).toBe("notYours");
  });

  test("another account cannot claim the room or its code, and hosting needs an account", async () => {
    const other = await openAccount(server.url);
    expect(await outcome(host({ token: other.token }, sessionId))).toBe("notYours");
    expect(await outcome(host({ token: other.token }))).toBe("codeTaken");
    expect(await outcome(host({ token: "nobody" }))).toBe("unknownAccount");
    await exchange(await enter());
  });

  test("starting a session ends the teacher's last one for good", async () => {
    const helper = await enter();
    await host({ code: "222222" });
    expect(await helper.next()).toEqual(bye("closed"));
    expect(await outcome(host({ resume: true }, sessionId))).toBe("closed");
    expect(await outcome(enter({ sessionId }))).toBe("closed");
  });

  test("five wrong codes, even at once, refuse a device for this session only", async () => {
    const answers = await Promise.all(
      [1, 2, 3, 4, 5, 6].map(() => outcome(enter({ code: "000000" }))),
    );
    expect(answers.sort()).toEqual(["refused", "refused", ...Array(4).fill("wrongCode")]);
    expect([await outcome(enter()), await outcome(enter({ sessionId }))]).toEqual([
      "refused",
      "refused",
    ]);
    expect(await outcome(enter({ deviceId: "other" }))).toBe("ready");
    server.advance(1);
    await host();
    expect(await outcome(enter())).toBe("ready");
  });

  test("100 wrong codes from one address stop typed codes, but not scans", async () => {
    for (let guess = 0; guess < 100; guess++)
      await enter({ deviceId: `phone ${guess}`, code: "000000" });
    expect([await outcome(enter()), await outcome(enter({ sessionId }))]).toEqual([
      "tooManyCodes",
      "ready",
    ]);
  });

  test("a session ends after ten minutes on the server's clock", async () => {
    server.advance(540_000);
    const helper = await enter();
    expect(helper.answer.msLeft).toBeCloseTo(60_000, -4);
    server.advance(60_000);
    expect([await teacher.next(), await helper.next()]).toEqual([bye("expired"), bye("expired")]);
    expect(await outcome(enter())).toBe("closed");
  });

  test("the code of a session that has ended costs no attempt", async () => {
    await host({ code: "222222" });
    for (let attempt = 0; attempt < 6; attempt++) expect(await outcome(enter())).toBe("closed");
    expect(await outcome(enter({ code: "222222" }))).toBe("ready");
  });

  test("one device that keeps trying, through many sessions, does not shut out its school", async () => {
    for (let guess = 0; guess < 150; guess++) {
      server.advance(1);
      if (guess % 6 === 0) await host();
      await enter({ code: "000000" });
    }
    expect([await outcome(enter()), await outcome(enter({ deviceId: "other" }))]).toEqual([
      "refused",
      "ready",
    ]);
  });

  test("the teacher hears that a helper is there though it never pings, and when it has gone", async () => {
    const helper = await enter();
    const peer = await exchange(helper);
    const presence = () => teacher.next(({ type }) => type === "presence");
    for (let beat = 0; beat < (postgres ? 1 : 5); beat++)
      expect(await presence()).toMatchObject({ peer, here: true });
    helper.socket.terminate();
    expect(await presence()).toMatchObject({ peer, here: false });
  });

  test("a malformed, oversized or forbidden frame ends only its own socket", async () => {
    for (const frame of [
      "{",
      "null",
      { type: "data", data: "\u0000" },
      { type: "data", data: "A".repeat(5468) },
      { type: "end" },
    ]) {
      const helper = await enter();
      helper.send(frame);
      expect(await helper.next()).toEqual(bye("malformed"));
    }
    const [huge, hasty] = [await enter(), await enter()];
    huge.send({ type: "data", data: "A".repeat(100_000) });
    for (let count = 0; count < 50; count++) hasty.send({ type: "ping" });
    expect([await huge.closed, await hasty.closed]).toEqual([1009, 1013]);
    (await enter()).send({ type: "data", data: "A".repeat(5464) });
    expect((await teacher.next()).data).toHaveLength(5464);
  });

  test("bursts in many sessions arrive whole and in order, beside a frame that is refused", async () => {
    const sessions = [];
    for (let index = 0; index < 20; index++) {
      const code = String(200_000 + index);
      const { token } = await openAccount(server.url);
      const sent = [1, 2, 2, 3].map((step) => btoa(`${code} ${step}`));
      sessions.push({ sent, to: await host({ token, code }), from: await enter({ code }) });
    }
    teacher.send({ type: "data", peer: "\u0000七", data: "aGk=" });
    for (const { sent, from } of sessions)
      for (const data of sent) from.send({ type: "data", data });
    for (const { sent, to } of sessions)
      for (const data of sent) expect(await to.next()).toMatchObject({ data });
    expect(await teacher.next()).toEqual(bye("malformed"));
  });

  if (postgres) {
    test("teacher and helper meet across two processes, also after one loses its database", async () => {
      const route = await breakableRoute(server.databaseUrl);
      const second = await spawnServer({ DATABASE_URL: route.url });
      let repeating;
      try {
        const helper = await enter({}, second.url);
        const peer = await exchange(helper);
        route.cut();
        await route.mend();
        repeating = setInterval(() => teacher.send({ type: "data", peer, data: "YmFjaw==" }), 100);
        expect((await helper.next()).data).toBe("YmFjaw==");
      } finally {
        clearInterval(repeating);
        await second.stop();
        route.cut();
      }
    });
  } else {
    test("a socket that stops reading is closed", async () => {
      const helper = await enter();
      const to = await exchange(helper);
      helper.socket.pause();
      const frame = { type: "data", data: "A".repeat(5464) };
      for (let count = 0; count < 5000; count++)
        await server.store.publish({ sessionId, to, frame });
      helper.socket.resume();
      expect(await helper.closed).toBe(1006);
    });

    test("a socket that says nothing is closed, and one that was admitted is not", async () => {
      await (
        await dial(server.url)
      ).closed;
      await exchange(await enter());
    });
  }
});
