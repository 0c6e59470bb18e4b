import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { Inline } from "../layout/Layout";
import type { Marking } from "./useMarking";

export function UndoButton({ marking }: { marking: Marking }) {
  const canUndo = useStore(marking.store, (state) => state.earlier.length > 0);
  return (
    <IconButton
      dashed
      repeats
      icon="arrow-undo-outline"
      label="Undo"
      tone="primary"
      disabled={!canUndo}
      onPress={marking.undo}
    />
  );
}

/** Undo and Mark all submitted, then the screen's own button. */
export function MarkingActions({ marking, children }: { marking: Marking; children: ReactNode }) {
  return (
    <Inline wrap>
      <UndoButton marking={marking} />
      <Button grow look="dashed" label="Mark all submitted" onPress={marking.markAll} />
      {children}
    </Inline>
  );
}
