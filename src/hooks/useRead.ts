import { useIsFocused } from "@react-navigation/native";
import { useEffect, useReducer, useState } from "react";
import type { Work } from "../db/database";
import { useTeacher } from "./useTeacher";

export interface Reading<T> {
  /** Undefined while loading, and after a failure. */
  data: T | undefined;
  failed: boolean;
  retry: () => void;
}

/** Runs a memoised query while its screen is in front, and again after every change. */
export function useRead<T>(query: Work<T>): Reading<T> {
  const { database, markbook } = useTeacher();
  const focused = useIsFocused();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [answer, setAnswer] = useState<{ query: Work<T>; data?: T; failed?: true }>();

  useEffect(() => {
    if (!focused) return;
    let wanted = true;
    const read = () =>
      database.read(query).then(
        (data) => wanted && setAnswer({ query, data }),
        () => wanted && setAnswer({ query, failed: true }),
      );
    void read();
    const unsubscribe = markbook.store.subscribe(read);
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [database, markbook, query, focused, attempt]);

  const current = answer?.query === query ? answer : undefined;
  return { data: current?.data, failed: !!current?.failed, retry };
}
