import type { Day } from "@desktally/core/days";
import { hasMarks } from "@desktally/core/seats";
import { useCovers } from "@desktally/ui/overlays/useCovers";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useMarking } from "@desktally/ui/seats/useMarking";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { useAttempt } from "../../../hooks/useAttempt";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useToday } from "../../../hooks/useServices";
import type { Obstacle, OpenCheck } from "../../../state/check";
import { describeSave, overwriteQuestion } from "../../../wording/records";
import { changedQuestion, LEAVING, NO_MARKS } from "./questions";

/** Marks an open check, and asks the teacher whatever saving or leaving it calls for. */
export function useCheck(check: OpenCheck, title: string, date: Day) {
  const { ask, toast } = useOverlays();
  const { coverScreen } = useCovers();
  const attempt = useAttempt();
  const today = useToday();
  const marking = useMarking({ initial: check.initial, keep: check.keep });
  const unsaved = useStore(marking.store, ({ seats }) => seats !== check.untouched);
  const keepMarks = () => attempt(() => check.keep(marking.current()), "Could not keep the marks");

  const leave = useLeaveGuard(unsaved, async () => {
    // A save is under way, which leaves or asks by itself.
    if (marking.isFrozen()) return false;
    const answer = await ask(LEAVING);
    if (answer === "Discard")
      return marking.whileFrozen(() => attempt(check.discard, "Could not discard the marks"));
    return answer === "Keep for later" && keepMarks();
  });

  const settleDraft = useEffectEvent(async () => {
    if (!check.isOutdatedBy(check.record?.seats ?? null)) return;
    coverScreen();
    const answer = await ask(changedQuestion(check.record, check.initial));
    if (!answer) return;
    check.acknowledge();
    if (answer === "Keep my marks") await keepMarks();
    else marking.replace(check.untouched);
  });
  useEffect(() => {
    void settleDraft();
  }, []);

  async function store(agreed?: Obstacle): Promise<void> {
    const seats = marking.current();
    const obstacle = await marking.whileFrozen(() => check.save(seats, agreed));
    if (!obstacle) {
      toast(describeSave(title, seats, date, today));
      return leave();
    }

    const { stored } = obstacle;
    if (stored && !check.isOutdatedBy(stored.seats)) {
      if (await ask(overwriteQuestion(stored.seats, seats))) await store(obstacle);
      return;
    }
    const answer = await ask(changedQuestion(stored, seats));
    if (answer === "Keep my marks") return store(obstacle);
    if (!answer) return;
    await check.discard();
    leave();
  }

  async function save() {
    if (check.record || hasMarks(marking.current()) || (await ask(NO_MARKS))) await store();
  }

  return { marking, save: () => attempt(save) };
}
