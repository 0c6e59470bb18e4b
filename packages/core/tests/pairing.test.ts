import { x25519 } from "@noble/curves/ed25519.js";
import { base64 } from "@scure/base";
import { fc } from "../../../tests/support/properties";
import { marksOf } from "../src/marks";
import { commitmentTo, newKeyPair, newNonce, openChannel } from "../src/pairing/channel";
import { MAX_DATA_LENGTH } from "../src/pairing/frames";
import { createGuest } from "../src/pairing/guest";
import { createHost } from "../src/pairing/host";
import { invitationText, newCode, parseCode, parseInvitation } from "../src/pairing/invitation";
import { readPacket, writePacket } from "../src/pairing/packets";
import { seatNumbers } from "../src/roster";

const sessionId = "0b9d6c52-6a4e-4c53-9d0e-7f2a1c3b5d7e";
const GRANT = {
  className: "7B",
  subject: "Math",
  date: "2025-03-04",
  studentCount: 3,
  vacantSeats: [2],
};
const settled = () => new Promise(setImmediate);

function teacherWith(options) {
  const teacher = { inboxes: {}, keep: jest.fn(async () => {}), view: { requests: [] } };
  const send = (peer, data) => teacher.inboxes[peer](data);
  const onChange = (view) => (teacher.view = view);
  return Object.assign(
    teacher,
    createHost({
      sessionId,
      grant: GRANT,
      answered: 0,
      submitted: null,
      keep: teacher.keep,
      send,
      onChange,
      ...options,
    }),
  );
}

/** The real helper machine, wired straight to a teacher. `traffic` lists what passed between them. */
function guestOf(teacher, options, peer = "guest") {
  const helper = { traffic: [] };
  const send = (data) => (helper.traffic.push(data), teacher.receive(peer, data));
  Object.assign(
    helper,
    createGuest({
      sessionId,
      deviceName: "Phone",
      send,
      onChange: (state) => (helper.state = state),
      ...options,
    }),
  );
  teacher.inboxes[peer] = (data) => (helper.traffic.push(data), helper.receive(data));
  helper.repeat();
  return helper;
}

/** A helper that completes the handshake and then says whatever the test likes. */
function freeHelper(teacher, peer = "free") {
  const { key, secretKey } = newKeyPair();
  const share = { key, nonce: newNonce() };
  const packets = [];
  const post = (packet) => teacher.receive(peer, writePacket(packet));
  teacher.inboxes[peer] = (data) => packets.push(readPacket(data));
  post({ type: "commit", commitment: commitmentTo(sessionId, share) });
  const channel = openChannel({
    sessionId,
    side: "helper",
    secretKey,
    teacher: packets.pop(),
    helper: share,
  });
  const sealSubmit = (marks) => channel.seal({ type: "submit", payload: { marks } });
  const join = (revealed = share) =>
    post({
      type: "reveal",
      ...revealed,
      sealed: channel.seal({ type: "join", payload: { deviceName: " My\n\u202ephone" } }),
    });
  async function answersTo(sealed) {
    packets.length = 0;
    post({ type: "message", sealed });
    await settled();
    return packets.map((packet) => channel.open(packet.sealed));
  }
  return {
    share,
    packets,
    join,
    sealSubmit,
    answersTo,
    submit: (marks) => answersTo(sealSubmit(marks)),
  };
}

function approvedPair() {
  const teacher = teacherWith();
  const helper = freeHelper(teacher);
  helper.join();
  teacher.approve(teacher.view.requests[0].id);
  return { teacher, helper };
}

const refusal = (reason, rest) => [{ type: "reject", sessionId, payload: { reason, ...rest } }];

test("a count is accepted once; any later one is answered with already submitted", async () => {
  const { teacher, helper } = approvedPair();
  expect(await helper.submit(marksOf("svl"))).toEqual([{ type: "ack", sessionId, payload: {} }]);
  expect(await helper.submit(marksOf("svl"))).toEqual(refusal("already submitted", { same: true }));
  expect(await helper.submit(marksOf("svs"))).toEqual(
    refusal("already submitted", { same: false }),
  );
  expect(teacher.keep.mock.calls).toEqual([["svl", "My phone"]]);
});

test("a count that could not be stored gets no ack, and can be sent again", async () => {
  const { teacher, helper } = approvedPair();
  teacher.keep.mockRejectedValueOnce(new Error("disk full"));
  expect(await helper.submit(marksOf("svl"))).toEqual([]);
  expect(await helper.submit(marksOf("svl"))).toMatchObject([{ type: "ack" }]);
});

test("a count that is still being stored when the session is cancelled is not left waiting for room", async () => {
  const { teacher, helper } = approvedPair();
  teacher.keep.mockRejectedValueOnce(new Error("The session has ended."));
  const submitting = helper.submit(marksOf("svl"));
  teacher.close("cancelled");
  await submitting;
  expect([teacher.keep.mock.calls.length, teacher.view.hasUnstoredCount]).toEqual([1, false]);
});

test("without approval a helper learns nothing and cannot submit", async () => {
  const teacher = teacherWith();
  const helper = freeHelper(teacher);
  helper.join();
  expect(helper.packets).toEqual([]);
  expect(await helper.submit(marksOf("svl"))).toEqual(refusal("not approved"));
  expect(teacher.keep).not.toHaveBeenCalled();
});

test("the permission ends when another helper is approved, or the session closes", async () => {
  const { teacher, helper } = approvedPair();
  const second = guestOf(teacher);
  teacher.approve(teacher.view.requests[0].id);
  expect(await helper.submit(marksOf("svl"))).toEqual(refusal("not approved"));
  teacher.inboxes.guest = () => {};
  teacher.close("cancelled");
  second.submit("svl");
  expect(teacher.keep).not.toHaveBeenCalled();
});

test.each([
  ["a vacant seat", marksOf("sss")],
  ["an unknown seat", marksOf("svss")],
  ["a missing seat", marksOf("s")],
  ["an unknown status", [...marksOf("s"), { seat: 3, status: "lost" }]],
  ["no list", "svs"],
])("a count with %s is refused", async (_, marks) => {
  const { teacher, helper } = approvedPair();
  expect(await helper.submit(marks)).toEqual(refusal("invalid marks"));
  expect(teacher.keep).not.toHaveBeenCalled();
});

test("an altered, reflected or repeated frame is dropped", async () => {
  const { teacher, helper } = approvedPair();
  expect(await helper.answersTo(helper.packets.at(-1).sealed)).toEqual([]);
  const sealed = helper.sealSubmit(marksOf("svl"));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom("box", "nonce"),
      fc.nat(),
      fc.nat(7),
      async (field, at, bit) => {
        const bytes = Buffer.from(sealed[field], "base64");
        bytes[at % bytes.length] ^= 1 << bit;
        expect(await helper.answersTo({ ...sealed, [field]: bytes.toString("base64") })).toEqual(
          [],
        );
      },
    ),
  );
  expect(await helper.answersTo({ ...sealed, counter: 99 })).toEqual([]);
  expect(teacher.keep).not.toHaveBeenCalled();
  expect(await helper.answersTo(sealed)).toMatchObject([{ type: "ack" }]);
  expect(await helper.answersTo(sealed)).toEqual([]);
});

test("a reveal that differs from its commitment makes no request", () => {
  const teacher = teacherWith();
  const helper = freeHelper(teacher);
  helper.join({ ...helper.share, nonce: newNonce() });
  expect(teacher.view.requests).toEqual([]);
  helper.join();
  expect(teacher.view.requests).toHaveLength(1);
});

test("a teacher key that differs from the QR code's ends the attempt, with nothing revealed", () => {
  const teacher = teacherWith();
  expect(guestOf(teacher, { teacherKey: newKeyPair().key }).state).toEqual({
    phase: "ended",
    reason: "wrongKey",
  });
  expect(teacher.view.requests).toEqual([]);
  expect(guestOf(teacher, { teacherKey: teacher.key }).state.safetyCode).toBe(
    teacher.view.requests[0].safetyCode,
  );
});

test("a relay that swaps keys on a typed code yields different safety codes, and gets no second try", () => {
  const [teacher, impostor] = [teacherWith(), teacherWith()];
  const helper = guestOf(impostor);
  guestOf(teacher);
  const { safetyCode } = helper.state;
  expect(safetyCode).toMatch(/^\w{4}$/);
  expect(safetyCode).not.toBe(teacher.view.requests[0].safetyCode);
  helper.receive(writePacket({ ...readPacket(helper.traffic[1]), nonce: newNonce() }));
  expect(helper.state.safetyCode).toBe(safetyCode);
});

test("the teacher answers 30 commitments, and a repeated one alike", () => {
  const teacher = teacherWith({ answered: 29 });
  const { traffic } = guestOf(teacher);
  teacher.receive("guest", traffic[0]);
  expect(traffic.at(-1)).toBe(traffic[1]);
  expect(guestOf(teacher, {}, "late").state).toEqual({ phase: "ended", reason: "full" });
});

test("one device gets five of the handshakes, and the teacher is told of either limit", () => {
  const teacher = teacherWith({ answered: 23 });
  const phases = seatNumbers(8).map(() => guestOf(teacher).state.phase);
  expect(phases).toEqual([...Array(5).fill("waiting"), ...Array(3).fill("ended")]);
  expect([guestOf(teacher, {}, "second").state.phase, teacher.view.limitReached]).toEqual([
    "waiting",
    "device",
  ]);
  guestOf(teacher, {}, "third");
  expect(teacher.view.limitReached).toBe("session");
});

test("requests keep the order in which they came", () => {
  const teacher = teacherWith();
  for (const deviceName of ["A", "B", "A", "C"]) guestOf(teacher, { deviceName }, deviceName);
  expect(teacher.view.requests.map(({ deviceName }) => deviceName)).toEqual(["B", "A", "C"]);
});

test("a key pair's public key is the library's own", () => {
  const { key, secretKey } = newKeyPair();
  expect(key).toBe(base64.encode(x25519.getPublicKey(secretKey)));
});

test("malformed packets change nothing on either side", () => {
  const teacher = teacherWith();
  const helper = guestOf(teacher);
  const before = [teacher.view, helper.state];
  const packet = fc.record({
    type: fc.constantFrom("commit", "answer", "reveal", "message", "toString"),
    commitment: fc.jsonValue(),
    sealed: fc.jsonValue(),
  });
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.jsonValue().map(writePacket), packet.map(writePacket)),
      (data) => {
        teacher.receive("guest", data);
        helper.receive(data);
        expect([teacher.view, helper.state]).toEqual(before);
      },
    ),
  );
});

test.each([
  [
    "grant",
    { className: "語".repeat(480), subject: "語".repeat(320), vacantSeats: seatNumbers(59) },
    "v".repeat(59) + "n",
  ],
  ["count", { vacantSeats: [] }, "n".repeat(60)],
])("the largest %s fits in a frame", async (_, fields, seats) => {
  const teacher = teacherWith({
    grant: { ...GRANT, studentCount: 60, seatsPerRow: null, ...fields },
  });
  const helper = guestOf(teacher);
  teacher.approve(teacher.view.requests[0].id);
  helper.submit(seats);
  await settled();
  expect(helper.state.phase).toBe("done");
  expect(Math.max(...helper.traffic.map(({ length }) => length))).toBeLessThanOrEqual(
    MAX_DATA_LENGTH,
  );
});

test.each(["012345", "012 345", "012-345", "０１２３４５", " 012–345\n", "０１２ー３４５"])(
  "%j is the code 012345",
  (typed) => {
    expect(parseCode(typed)).toBe("012345");
  },
);

test.each(["", "12345", "1234567", "12345a"])("%j is no code", (typed) =>
  expect(parseCode(typed)).toBeNull(),
);

test("only our own QR code is an invitation", () => {
  const invitation = { sessionId, code: newCode(), teacherKey: newKeyPair().key };
  expect(parseInvitation(invitationText(invitation))).toEqual(invitation);
  for (const text of [
    "https://example.org",
    "012345",
    invitationText({ ...invitation, sessionId: "x".repeat(36) }),
  ]) {
    expect(parseInvitation(text)).toBeNull();
  }
});

test("the handshake gives the values in docs/protocol.md", () => {
  const bytes = (value) => new Uint8Array(32).fill(value);
  const share = (secret, nonce) => ({
    key: base64.encode(x25519.getPublicKey(bytes(secret))),
    nonce: base64.encode(bytes(nonce)),
  });
  const [teacher, helper] = [share(1, 3), share(2, 4)];
  expect(commitmentTo(sessionId, helper)).toBe("ihYjQvZrDi/y+9f4Z5/ZCxYUBJr91NO4pZn2CinIzy0=");
  expect(
    openChannel({ sessionId, side: "helper", secretKey: bytes(2), teacher, helper }).safetyCode,
  ).toBe("0YH2");
});
