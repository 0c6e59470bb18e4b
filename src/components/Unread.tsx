import { Loading } from "@desktally/ui/Empty";
import { Failure } from "@desktally/ui/Failure";
import type { Reading } from "../hooks/useRead";

/** Stands in for a query's result while it loads, or after it failed. */
export function Unread({ reading }: { reading: Reading<unknown> }) {
  if (!reading.failed) return <Loading />;
  return (
    <Failure
      title="Could not read your records"
      line="Nothing has been changed or lost."
      onRetry={reading.retry}
    />
  );
}
