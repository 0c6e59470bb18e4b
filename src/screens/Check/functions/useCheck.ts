import type { CheckRecord } from "@desktally/core/entities";
import { describeScore } from "@desktally/core/phrases";
import { useMarking } from "@desktally/ui/seats/useMarking";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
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
    if (answer === "Keep my marks")
      await attempt(() => check.keep(check.initial), "Could not keep the marks");
    else marking.replace(check.untouched);
  });
  useEffect(() => void settleDraft(), []);

  async function save(replacing?: CheckRecord): Promise<void> {
    const seats = marking.current();
    const obstacle = await check.save(seats, replacing?.seats ?? null);
    if (!obstacle) {
      toast(`Saved ${title}: ${describeScore(seats)}`);
      return leave();
    }
    if (check.isOutdatedBy(obstacle.seats)) await choose(obstacle);
    else if (await ask(overwriteQuestion(obstacle, seats))) await save(obstacle);
  }

  async function choose(changed?: CheckRecord) {
    const answer = await ask(changedQuestion(changed, marking.current()));
    if (answer === "Keep my marks") return save(changed);
    if (!answer) return;
    await check.discard();
    leave();
  }

  return {
    marking,
    save: () => attempt(async () => ((await check.hasLostRecord()) ? choose() : save())),
  };
}
