import sanitize from "sanitize-filename";
import { splitGraphemes } from "unicode-segmenter/grapheme";
import { monthAround, type DayRange } from "../days";
import { digestOf } from "../digest";

/** Whether a row stands for a record or for a seat. */
export type Grouping = "day" | "seat";

/** Two names of this many code units, at three bytes each, leave room for the rest in 255 bytes. */
const PART_UNITS = 36;
/** Legal in a file name, but not in the file URL that the share sheet takes. */
const BREAKS_A_URL = /[\s#%[\]{}^`]+/g;

/** Ends a name that is too long with a few letters of its digest, so that two such names differ. */
function shorten(name: string): string {
  if (name.length <= PART_UNITS) return name;
  let start = "";
  for (const character of splitGraphemes(name)) {
    // The ending takes five bytes, or the room of two code units.
    if (start.length + character.length > PART_UNITS - 2) break;
    start += character;
  }
  return `${start} ${digestOf(name).slice(0, 4)}`;
}

function namePart(name: string, fallback: string): string {
  const safe = sanitize(shorten(name), { replacement: "-" }).replace(BREAKS_A_URL, "-");
  return safe.replace(/^[.-]+|-+$/g, "") || fallback;
}

/** "7-B_Math_2025-03.csv" for a month, "7-B_all-subjects_2025-03-15_to_2025-04-10.csv" otherwise. */
export function csvFileName(
  className: string,
  subjectName: string | null,
  range: DayRange,
  grouping: Grouping = "day",
): string {
  const month = monthAround(range.start);
  const wholeMonth = month.start === range.start && month.end === range.end;
  const period = wholeMonth ? range.start.slice(0, 7) : `${range.start}_to_${range.end}`;
  const subject = subjectName === null ? "all-subjects" : namePart(subjectName, "subject");
  return `${namePart(className, "class")}_${subject}_${period}${grouping === "seat" ? "_by-seat" : ""}.csv`;
}
