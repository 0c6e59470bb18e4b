import { createStore } from "zustand";
import { listClassesAndSubjects } from "../db/classes";
import type { Database, Work } from "../db/database";

/**
 * The teacher's classes, subjects and records. Classes and subjects are few, so they are held here;
 * records are read when a screen needs them, and again whenever this store changes.
 */
export async function createMarkbook(database: Database) {
  const atLaunch = await database.read(listClassesAndSubjects);
  const store = createStore(() => ({ ...atLaunch, edits: 0 }));

  async function apply<T>(work: Work<T>, edits: number) {
    const { result, lists } = await database.write(async (db) => ({
      result: await work(db),
      lists: await listClassesAndSubjects(db),
    }));
    store.setState((state) => ({ ...lists, edits: state.edits + edits }));
    return result;
  }

  return {
    store,
    /** Stores an edit of the teacher's. */
    edit: <T>(work: Work<T>) => apply(work, 1),
    /** Stores a change that leaves sync nothing to send, such as one from the server. */
    absorb: <T>(work: Work<T>) => apply(work, 0),
  };
}

export type Markbook = Awaited<ReturnType<typeof createMarkbook>>;
