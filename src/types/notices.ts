import type { ListedKind, Slot } from "@desktally/core/entities";
import type { Seats } from "@desktally/core/seats";
import type { EditableValues } from "@desktally/core/sync/fields";

export type DeletedWhere = "here" | "elsewhere" | "beforeUpdate";

/** What sync has to tell the teacher. `names` are the class's, then any subject's, as they were. */
export type NoticeFacts =
  /** Two devices saved one record. `kept` is null if the newer save has been deleted since. */
  | {
      about: "recordConflict";
      names: string[];
      slot: Slot;
      keptHere: boolean;
      kept: Seats | null;
      lost: Seats;
    }
  /** This device deleted or moved a record without having seen another device's save. */
  | { about: "recordKept"; names: string[]; slot: Slot }
  | {
      about: "fieldConflict";
      names: string[];
      keptHere: boolean;
      kept: EditableValues;
      lost: EditableValues;
    }
  /** A class or subject was deleted by a device that had not seen all of it. */
  | { about: "parentKept"; names: string[]; kind: ListedKind; deleted: DeletedWhere }
  /** Joining a cloud copy left these names on two classes, or two subjects of one class. */
  | { about: "twins"; names: string[] }
  /** Stored as a sentence, by 1.0.0. */
  | { about: "other"; text: string };

export interface Notice {
  id: number;
  facts: NoticeFacts;
}
