import type { CheckRecord } from "@desktally/core/entities";
import { describeScore } from "@desktally/core/phrases";
import { useMarking } from "@desktally/ui/useMarking";
import { useOverlays } from "@desktally/ui/useOverlays";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { useAttempt } from "../../../hooks/useAttempt";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import type { OpenCheck } from "../../../state/check";
import { changedQuestion, overwriteQuestion } from "./questions";

/** Marks an open check, and asks the teacher whatever saving or leaving it calls for. */
export function useCheck(check: OpenCheck, title: string) {
  const { ask, toast } = useOverlays();
  const attempt = useAttempt();
  const marking = useMarking({ initial: check.initial, keep: check.keep });
  const unsaved = useStore(marking.store, ({ seats }) => seats !== check.untouched);
  const leave = useLeaveGuard(unsaved, "This check has marks that are not saved.", () =>
    attempt(check.discard, "Could not discard the marks"),
  );

  const settleDraft = useEffectEvent(async () => {
    if (!check.isOutdatedBy(check.record?.seats ?? null)) return;
    const answer = await ask(changedQuestion(check.record, check.initial));
    if (!answer) return;
    check.acknowledge();
    if (answer === "Keep my marks") await attempt(() => check.keep(check.initial));
    else marking.replace(check.untouched);
  });
  useEffect(() => void settleDraft(), []);

  async function save(replacing: CheckRecord | null): Promise<void> {
    const seats = marking.current();
    const obstacle = await check.save(seats, replacing?.seats ?? null);
    if (!obstacle) {
      toast(`Saved ${title}: ${describeScore(seats)}`);
      return leave();
    }
    const answer = check.isOutdatedBy(obstacle.seats)
      ? await ask(changedQuestion(obstacle, seats))
      : await ask(overwriteQuestion(obstacle, seats));
    if (answer === "Keep the saved record") {
      await check.discard();
      leave();
    } else if (answer) {
      await save(obstacle);
    }
  }

  return { marking, save: () => attempt(() => save(null)) };
}
