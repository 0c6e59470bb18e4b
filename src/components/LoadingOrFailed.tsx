import { Loading } from "@desktally/ui/display/Empty";
import { Failure } from "@desktally/ui/display/Failure";
import { bodyLayout } from "@desktally/ui/layout/Screen";
import { ScrollView } from "react-native";
import type { Loaded } from "../hooks/queries";

interface Props {
  query: Loaded<unknown>;
  /** It stands for a list, which would bring its own padding and scrolling. */
  padded?: boolean;
}

/** Stands in for a query's result while it loads, or after it failed. */
export function LoadingOrFailed({ query, padded }: Props) {
  if (!query.failed) return <Loading />;
  const failure = (
    <Failure
      title="Could not read your records"
      line="Nothing has been changed or lost."
      onRetry={query.retry}
    />
  );
  return padded ? <ScrollView contentContainerStyle={bodyLayout}>{failure}</ScrollView> : failure;
}
