import { Mutex } from "async-mutex";

/** Returns the way to run work after all earlier work under the same key. */
export function createTurns() {
  const turns = new Map<string, Mutex>();
  return async function inTurn<T>(key: string, work: () => Promise<T>) {
    const turn = turns.get(key) ?? new Mutex();
    turns.set(key, turn);
    try {
      return await turn.runExclusive(work);
    } finally {
      if (!turn.isLocked()) turns.delete(key);
    }
  };
}
