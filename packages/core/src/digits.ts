const isDigit = (codePoint: number) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode keeps each script's ten digits together, from zero up. */
function valueOf(digit: string) {
  const codePoint = digit.codePointAt(0)!;
  let zero = codePoint;
  while (isDigit(zero - 1)) zero--;
  return String((codePoint - zero) % 10);
}

/** Typed text with any script's digits as 0–9, full-width forms as plain ones, and no invisible marks. */
export const withPlainDigits = (typed: string) =>
  typed
    .replace(/\p{Cf}/gu, "")
    .replace(/[！-～]/g, (wide) => wide.normalize("NFKC"))
    .replace(/\p{Nd}/gu, valueOf);

/** Letters typed for a digit, as in 3O, l5 and Cyrillic 3О, and numerals such as ² and 十. */
const STRAY_NUMERALS = [
  /\b[a-z]\d|\d[a-z]\b/i,
  /(^|\P{L})[oоοli]+\d|\d[oоοli]+(?!\p{L})/iu,
  /[\p{No}\p{Nl}]|[一二三四五六七八九十百]\d|\d[一二三四五六七八九十百]/u,
];

/** Whether the digits in a text may be only part of the number that was meant. */
export const hasStrayNumeral = (text: string) =>
  STRAY_NUMERALS.some((pattern) => pattern.test(text));

/** Hyphens, dashes, the minus sign, and the long-vowel mark that a Japanese keyboard types for them. */
export const DASHES = /[\u2010-\u2015\u2212ー-]/g;
