import type { Slot } from "@desktally/core/entities";
import { replaceEqualDeep, type QueryClient } from "@tanstack/react-query";
import { createStore } from "zustand";
import { listLabelled } from "../db/classes";
import type { Database, Work } from "../db/database";
import { heldBy, refresh, type Topic } from "./queryCache";

export interface Effects {
  /** The write leaves sync something to send. */
  syncs: boolean;
  outdates: (Topic | Slot)[];
}

/** The one way to write. Classes and subjects are few, so they are held here; the rest is queried. */
export async function openStorage(database: Database, queries: QueryClient) {
  const atLaunch = await database.read(listLabelled);
  const lists = createStore(() => atLaunch);
  /** Counts the writes that sync. */
  const edits = createStore(() => 0);

  let writesUnderWay = 0;

  /** Stores all of `work` or none, and resolves once every screen has what it outdated anew. */
  async function write<T>(work: Work<T>, effectsOf: Effects | ((result: T) => Effects)) {
    writesUnderWay++;
    const { result, effects, newLists } = await database
      .write(async (db) => {
        const result = await work(db);
        const effects = typeof effectsOf === "function" ? effectsOf(result) : effectsOf;
        const newLists = effects.outdates.includes("classes") ? await listLabelled(db) : null;
        return { result, effects, newLists };
      })
      .finally(() => writesUnderWay--);
    if (newLists) lists.setState(replaceEqualDeep(lists.getState(), newLists));
    await refresh(queries, effects.outdates);
    if (effects.syncs) {
      void refresh(queries, ["sync"]);
      edits.setState((count) => count + 1);
    }
    return result;
  }

  /** Nothing counts as held during a write, since a read would wait for it. */
  const held = () => (writesUnderWay === 0 ? heldBy(queries) : undefined);

  return { lists, edits, held, read: database.read, write };
}

export type Storage = Awaited<ReturnType<typeof openStorage>>;
