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

/** Hyphens, dashes, the minus sign, and the long-vowel mark that a Japanese keyboard types for them. */
export const DASHES = /[\u2010-\u2015\u2212ー-]/g;
