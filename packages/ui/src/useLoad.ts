import { useEffect, useReducer, useState } from "react";

/** Runs a memoised task once, and again on `retry`. */
export function useLoad<T>(task: () => Promise<T>) {
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [outcome, setOutcome] = useState<{ data?: T; error?: unknown }>({});
  useEffect(() => {
    task().then(
      (data) => setOutcome({ data }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [task, attempt]);
  return { data: outcome.data, error: outcome.error, failed: "error" in outcome, retry };
}
