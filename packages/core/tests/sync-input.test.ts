import { base32crockford } from "@scure/base";
import { fc } from "../../../tests/support/properties";
import { serverAddress } from "../src/server-address";
import { formatRecoveryKey, newToken, parseRecoveryKey } from "../src/sync/token";
import { itemProblem } from "../src/sync/validation";
import { fromWire, toWire } from "../src/sync/wire";
import { wireClass } from "../../../tests/support/account";

const fullWidth = (text) =>
  text.replace(/\w/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));

test("a recovery key is read however it is typed", () => {
  const typings = [
    (key) => ` ${key.toLowerCase()}\n`,
    (key) => key.replaceAll("-", " "),
    (key) => key.replaceAll("-", "–"),
    (key) => key.replaceAll("0", "O").replaceAll("1", "l"),
    (key) => fullWidth(key).replaceAll("-", "ー"),
  ];
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (bytes) => {
      const token = base32crockford.encode(bytes);
      for (const type of typings)
        expect(parseRecoveryKey(type(formatRecoveryKey(token)))).toBe(token);
    }),
  );
});

test.each(["", "hello", newToken().slice(2), `${newToken()}00`, "U".repeat(26)])(
  "a malformed key (%#) is none",
  (typed) => {
    expect(parseRecoveryKey(typed)).toBeNull();
  },
);

test("an item with any value in any field is refused for it, or is stored with that value", () => {
  const { classRoom, subject, record } = wireClass();
  const fields = [classRoom, subject, record()].flatMap((item) =>
    Object.keys(item).map((key) => [item, key]),
  );
  fc.assert(
    fc.property(fc.constantFrom(...fields), fc.jsonValue(), ([item, key], value) => {
      const changed = { ...item, [key]: value };
      const problem = itemProblem(changed);
      if (problem === null) expect(toWire(fromWire(changed))[key]).toEqual(value);
      else expect(problem).toMatch(/Count|Seats|marks/.test(key) ? /seat|Count|marks/ : key);
    }),
    { numRuns: 2000 },
  );
  expect(itemProblem(JSON.parse("[".repeat(20_000) + "]".repeat(20_000)))).toMatch(/^item/);
});

test("a release build takes only an https address", () => {
  expect(serverAddress(" https://tally.example/api/ ", { allowHttp: false })).toBe(
    "https://tally.example/api",
  );
  expect(serverAddress("http://tally.example", { allowHttp: false })).toBeNull();
  expect(serverAddress("http://tally.example", { allowHttp: true })).toBe("http://tally.example");
  expect(serverAddress(undefined, { allowHttp: true })).toBeNull();
});
