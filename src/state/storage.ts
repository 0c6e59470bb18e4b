import type { Slot } from "@desktally/core/entities";
import { replaceEqualDeep, type Query, type QueryClient } from "@tanstack/react-query";
import { createStore } from "zustand";
import { listClassesAndSubjects } from "../db/classes";
import type { Database, Work } from "../db/database";
import type { RecordFilter } from "../db/records";

/** What a query reads, as the first part of its key. A query of records has its filter next. */
export type Topic = "classes" | "records" | "drafts" | "notices" | "sync";

export interface Effects {
  /** The write leaves sync something to send. */
  syncs: boolean;
  /** A slot stands for the queries of records that could hold it. */
  outdates: (Topic | Slot)[];
}

function couldHold({ classId, subjectId, range }: RecordFilter, slot: Slot) {
  if (classId && classId !== slot.classId) return false;
  if (subjectId && subjectId !== slot.subjectId) return false;
  return !range || (range.start <= slot.date && slot.date <= range.end);
}

/** The one way to write. Classes and subjects are few, so they are held here; the rest is queried. */
export async function openStorage(database: Database, queries: QueryClient) {
  const atLaunch = await database.read(listClassesAndSubjects);
  const lists = createStore(() => atLaunch);
  /** Counts the writes that sync. */
  const edits = createStore(() => 0);

  function refresh(outdated: Effects["outdates"]) {
    const predicate = ({ queryKey: [topic, filter] }: Query) =>
      outdated.some((part) =>
        typeof part === "string"
          ? part === topic
          : topic === "records" && couldHold(filter as RecordFilter, part),
      );
    queries.removeQueries({ predicate, type: "inactive" });
    return queries.invalidateQueries({ predicate });
  }

  /** Stores all of `work` or none, and resolves once every screen has what it outdated anew. */
  async function write<T>(work: Work<T>, effectsOf: Effects | ((result: T) => Effects)) {
    const { result, effects, newLists } = await database.write(async (db) => {
      const result = await work(db);
      const effects = typeof effectsOf === "function" ? effectsOf(result) : effectsOf;
      const newLists = effects.outdates.includes("classes")
        ? await listClassesAndSubjects(db)
        : null;
      return { result, effects, newLists };
    });
    if (newLists) lists.setState(replaceEqualDeep(lists.getState(), newLists));
    await refresh(effects.outdates);
    if (effects.syncs) {
      void refresh(["sync"]);
      edits.setState((count) => count + 1);
    }
    return result;
  }

  return { lists, edits, read: database.read, write };
}

export type Storage = Awaited<ReturnType<typeof openStorage>>;
