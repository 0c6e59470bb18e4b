import { Loading } from "@desktally/ui/display/Empty";
import { Failure } from "@desktally/ui/display/Failure";
import type { Loaded } from "../hooks/queries";

/** Stands in for a query's result while it loads, or after it failed. */
export function LoadingOrFailed({ query }: { query: Loaded<unknown> }) {
  if (!query.failed) return <Loading />;
  return (
    <Failure
      title="Could not read your records"
      line="Nothing has been changed or lost."
      onRetry={query.retry}
    />
  );
}
