import { withPlainDigits } from "../digits";

const CURRENCY = "[$¢£¤¥฿\\u20a0-\\u20c0]";
const MONTH =
  "(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|" +
  "sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)";
const WEEKDAY = "((mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?)";

/** What spreadsheets take for something other than text. */
const NOT_TEXT = [
  // A formula, a truth value, an error value.
  /^[=+\-−@]/,
  /^(true|false)$/i,
  /^#(n\/a|[a-z/0]+[!?])$/i,
  // A number: 007, 3.10, 1E3, 6e 1, 71%, $5, (7).
  new RegExp(
    `^\\(?(${CURRENCY}|%)? ?-?[.,]?\\d[\\d.,]*( ?e ?[+-]? ?\\d+)? ?(${CURRENCY}|[%+-])?\\)?$`,
    "i",
  ),
  // A date, fraction or time in figures: 7-1, 1 1/2, 9:30 pm, 2025-03-04T10:00, 7 A.
  /^\d+(( ?[-/.:] ?| )\d+)+(t[\d:.]+z?|[.:]| ?[ap]m| [ap])?$/i,
  /^\d{1,2}(:| ?[ap]m| [ap])$/i,
  // A date in words: Mar 1, SEPT2, 1-Mar-25, 3月1日.
  new RegExp(`^(?=.*\\d)${WEEKDAY}?[\\d ,./-]*${MONTH}[\\d ,./:-]*([ap]m)?$`, "i"),
  /^(\d+ ?[年月日時时分秒년월일] ?){2,}$/,
];

/** Shown exactly as typed. Twelve digits or more turn into scientific notation. */
const PLAIN_INTEGER = /^(0|[1-9]\d{0,10})$/;

/** Puts an apostrophe before a name that a spreadsheet would run, or show as something else. */
export function keepAsText(name: string): string {
  if (PLAIN_INTEGER.test(name)) return name;
  const seen = withPlainDigits(name.normalize("NFKC"))
    .replace(/[٫٬]/g, ".")
    .replace("٪", "%")
    .trim();
  return NOT_TEXT.some((pattern) => pattern.test(seen)) ? `'${name}` : name;
}
