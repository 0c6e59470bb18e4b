import { wireClass } from "./account";
import { fc } from "./properties";

const repeatTo = (unit, bytes) => unit.repeat(Math.floor(bytes / Buffer.byteLength(unit)));
const nested = (depth, inner) => "[".repeat(depth) + inner + "]".repeat(depth);

/** JSON of about `bytes` that is slow or costly to look into. */
const VALUES = [
  (bytes) => nested(bytes >> 1, ""),
  (bytes) => nested(Math.min(1500, bytes >> 2), `${repeatTo("0,", bytes / 2)}0`),
  (bytes) => `${'{"a":'.repeat(bytes / 6)}0${"}".repeat(bytes / 6)}`,
  (bytes) => `"a${repeatTo("\u0301\u0316", bytes)}"`,
  (bytes) => `"${repeatTo("A", bytes)}!"`,
  (bytes) => `[${repeatTo("1,", bytes)}1]`,
  (bytes) => `[${repeatTo("{},", bytes)}{}]`,
  (bytes) => `{${Array.from({ length: bytes / 12 }, (_, key) => `"k${key}":1`)}}`,
  (bytes) => repeatTo("9", bytes),
];

/** One of `samples` as JSON of up to `maxBytes`, with such a value in place of one of its own. */
export function hostileJson(samples, maxBytes) {
  const templates = samples.flatMap((sample) => {
    const text = JSON.stringify(sample);
    const keys = new Set([...text.matchAll(/"(\w+)":/g)].map(([, key]) => key));
    return [
      '"HERE"',
      ...[...keys].map((key) => {
        let used = false;
        return JSON.stringify(sample, (name, value) => {
          if (used || name !== key) return value;
          used = true;
          return "HERE";
        });
      }),
    ];
  });
  return fc
    .tuple(fc.constantFrom(...templates), fc.constantFrom(...VALUES), fc.constantFrom(1, 10, 100))
    .map(([template, value, fraction]) =>
      template.replace('"HERE"', () => value((maxBytes - 700) / fraction)),
    );
}

const { classRoom, subject, record } = wireClass();
const lineage = { seen: [], outranked: [], editedAt: {} };
const items = [classRoom, subject, record()].map((item) => [{ ...item, ...lineage }]);

export const hostilePush = hostileJson(items, 2 * 1024 * 1024);
