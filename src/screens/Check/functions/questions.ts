import type { CheckRecord } from "@desktally/core/entities";
import { describeScore } from "@desktally/core/phrases";
import type { Seats } from "@desktally/core/seats";
import { compareMarks } from "../../../wording/records";

export const NO_MARKS = {
  title: "Save with no marks?",
  message: "No seat is marked, so everyone would be recorded as not submitted.",
  answers: ["Save anyway"],
} as const;

export const LEAVING = {
  title: "Discard unsaved changes?",
  message:
    "This check has marks that are not saved. If you keep them, they wait on the home screen.",
  answers: ["Keep for later", "Discard"],
  danger: "Discard",
  cancel: "Keep editing",
} as const;

/** For marks whose record was changed, made or removed behind them. */
export const changedQuestion = (record: CheckRecord | undefined, mine: Seats) =>
  ({
    title: "This record changed since you began",
    message: record
      ? `${record.source === "helper" ? "A helper’s count was confirmed. " : ""}Your marks would change it:\n${compareMarks(record.seats, mine)}`
      : `It has been moved or deleted. Your unsaved marks have ${describeScore(mine)}.`,
    answers: ["Keep my marks", record ? "Keep the saved record" : "Discard my marks"],
    cancel: "Decide later",
  }) as const;
