import { describeScore } from "@desktally/core/phrases";
import type { Seats } from "@desktally/core/seats";
import { Button } from "@desktally/ui/controls/Button";
import { Text } from "@desktally/ui/display/Text";
import { Stack } from "@desktally/ui/layout/Layout";
import type { Marking } from "@desktally/ui/seats/useMarking";
import { useStore } from "zustand";
import { BarText, FixedBar } from "./FixedBar";

/** For a record that opened with a draft: says which of the two is on the grid. */
export function UnsavedMarks({ marking, saved }: { marking: Marking; saved: Seats }) {
  const unsaved = useStore(marking.store, ({ seats }) => seats !== saved);
  return (
    <FixedBar>
      <Stack fill>
        <BarText>
          <Text kind="label" tone={unsaved ? "warning" : "text"}>
            {unsaved ? "These marks are unsaved" : "These marks are saved"}
          </Text>
          {"\n"}Saved: {describeScore(saved)}
        </BarText>
      </Stack>
      <Button
        look="bare"
        label="Use saved marks"
        disabled={!unsaved}
        onPress={() => marking.replace(saved)}
      />
    </FixedBar>
  );
}
