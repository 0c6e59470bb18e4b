import { formatDay } from "@desktally/core/days";
import {
  describeRoster,
  dotted,
  isolate,
  listChanges,
  listNames,
  titleOf,
} from "@desktally/core/phrases";
import { writeRoll } from "@desktally/core/roll";
import type { EditableValues } from "@desktally/core/sync/fields";
import type { NoticeFacts } from "../types/notices";

const KEPT_BECAUSE = {
  here: "another device has work in it that this one had not seen when you deleted it",
  elsewhere: "another device deleted it without having seen all the work in it",
  beforeUpdate: "its deletion had not synced when DeskTally was updated",
};

function describeValue({
  name,
  archived,
  studentCount,
  vacantSeats = [],
  seatsPerRow,
  colour,
}: EditableValues) {
  if (name !== undefined) return `the name “${isolate(name)}”`;
  if (archived !== undefined) return archived ? "archived" : "in use";
  if (colour !== undefined) return `the colour ${colour}`;
  if (studentCount === undefined) return `${seatsPerRow ?? "automatic"} seats per row`;
  const roster = { studentCount, vacantSeats };
  return `${describeRoster(roster)} (${writeRoll(roster)})`;
}

const describeConflict = (title: string, keptHere: boolean) =>
  `${title} was changed on two devices. ${keptHere ? "This" : "The other"} device’s version was kept.`;

export function describeNotice(facts: NoticeFacts): string {
  switch (facts.about) {
    case "recordConflict": {
      const opening = describeConflict(
        dotted(titleOf(...facts.names), formatDay(facts.slot.date)),
        facts.keptHere,
      );
      if (facts.kept === null) return `${opening} It has since been deleted.`;
      const changes = listChanges(
        facts.lost,
        facts.kept,
        (seats, lost, kept) => `${seats}: ${kept} instead of ${lost}`,
      );
      return `${opening} It has ${changes.join("; ")}.`;
    }
    case "recordKept":
      return `${dotted(titleOf(...facts.names), formatDay(facts.slot.date))} is still there. Another device saved it, and this one had not seen that when you deleted or moved it.`;
    case "fieldConflict":
      return `${describeConflict(titleOf(...facts.names), facts.keptHere)} That is ${describeValue(facts.kept)} instead of ${describeValue(facts.lost)}.`;
    case "parentKept":
      return `The ${facts.kind} ${titleOf(...facts.names)} was kept, because ${KEPT_BECAUSE[facts.deleted]}. Delete it again if it should go.`;
    case "twins":
      return `After joining the cloud copy, more than one class or subject is called ${listNames(facts.names)}. Each keeps its own records, and you can rename or archive either.`;
    case "other":
      return facts.text;
  }
}
