import type { CheckRecord } from "@desktally/core/entities";
import { describeScore, nameSeats } from "@desktally/core/phrases";
import { differingSeats, type Seats } from "@desktally/core/seats";

const comparison = (record: CheckRecord, mine: Seats) =>
  `The saved record has ${describeScore(record.seats)} and your marks have ${describeScore(mine)}. ` +
  `They differ at ${nameSeats(differingSeats(record.seats, mine))}.`;

export const overwriteQuestion = (record: CheckRecord, mine: Seats) =>
  ({
    title: "Overwrite the saved record?",
    message: comparison(record, mine),
    answers: ["Overwrite"],
  }) as const;

/** For marks whose record was changed, made or removed behind them. */
export const changedQuestion = (record: CheckRecord | undefined, mine: Seats) =>
  ({
    title: "This record changed since you began",
    message: record
      ? `${record.source === "helper" ? "A helper’s count was confirmed. " : ""}${comparison(record, mine)}`
      : `It has been moved or deleted. Your unsaved marks have ${describeScore(mine)}.`,
    answers: ["Keep my marks", record ? "Keep the saved record" : "Discard my marks"],
    cancel: "Decide later",
  }) as const;
