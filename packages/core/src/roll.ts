import { DASHES, withPlainDigits } from "./digits";
import { MAX_STUDENTS } from "./limits";
import { isolate, runsOf } from "./phrases";
import { activeSeats, seatNumbers, type Roster } from "./roster";

// A roll is a roster's active seats as a teacher writes them: "1-12, 41-52".

const MAX_TYPED = 500;
const RANGE_SIGNS = /[~〜至到]|から|\bto\b/gi;
const SEAT_UNITS = /[號号番번]/g;
/** Any other word may change the meaning, as "except" and "onwards" do. */
const LABEL =
  /^\s*(seats?( numbers?)?|roll|numbers?|nos?\.?|students|座號|座号|番号|번호)\s*(:|-\s)?/i;
const AROUND = /^[\s"'“‘([#]+|[\s"'”’)\]]*[.。]?\s*$/g;
const SEPARATORS = /[\s,;、،؛&]+/;

export function writeRoll(roster: Roster): string {
  const active = activeSeats(roster);
  // One number alone would read as a count.
  if (active.length === 1) return `${active[0]}-${active[0]}`;
  return runsOf(active)
    .map((run) => (run.length > 1 ? `${run[0]}-${run.at(-1)}` : run[0]))
    .join(", ");
}

/** Each number or range, less any label, unit or punctuation around it. */
function partsOf(typed: string) {
  return withPlainDigits(typed)
    .replace(DASHES, "-")
    .replace(LABEL, "")
    .replace(SEAT_UNITS, " ")
    .replace(AROUND, "")
    .replace(RANGE_SIGNS, "-")
    .replace(/ *-+ */g, "-")
    .split(SEPARATORS)
    .filter(Boolean);
}

function partProblem(part: string) {
  if (/^\d+-$/.test(part)) return `The range ${part} has no end.`;
  if (/^-\d+$/.test(part)) return `The range ${part} has no start.`;
  if (!/^\d+(-\d+)?$/.test(part))
    return `“${isolate(part)}” is not a seat or a range. Type them like 1-12, 41-52.`;
  const [first = 0, last = first] = part.split("-").map(Number);
  const highest = Math.max(first, last);
  if (first === 0) return "Seats start at 1.";
  if (highest > MAX_STUDENTS) return `${highest} is above ${MAX_STUDENTS}, the highest seat.`;
  return first > last ? `The range ${part} runs backwards.` : null;
}

/** Reads a typed roll. Vacant seats at the end of `current` stay, as long as its last student does. */
export function readRoll(
  typed: string,
  current?: Roster,
): { roster: Roster } | { problem: string } {
  if (typed.length > MAX_TYPED) return { problem: `A roll has at most ${MAX_TYPED} characters.` };
  const parts = partsOf(typed);
  if (parts.length === 0) return { problem: "No seat is listed. Type them like 1-12, 41-52." };
  const problem = parts.map(partProblem).find(Boolean);
  if (problem) return { problem };

  const ranges = parts.map((part) => part.split("-").map(Number));
  const last = Math.max(...ranges.flat());
  if (ranges.flat().length === 1 && last > 1)
    return {
      problem: `${last} could be one seat or ${last} of them. Type 1-${last} for them all.`,
    };

  const studentCount =
    current && activeSeats(current).at(-1) === last ? current.studentCount : last;
  const isListed = (seat: number) =>
    ranges.some((range) => seat >= range[0]! && seat <= range.at(-1)!);
  return {
    roster: {
      studentCount,
      vacantSeats: seatNumbers(studentCount).filter((seat) => !isListed(seat)),
    },
  };
}
