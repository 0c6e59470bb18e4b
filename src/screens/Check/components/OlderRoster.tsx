import { describeRoster, nameSeats, STATE_WORDS } from "@desktally/core/phrases";
import type { Roster } from "@desktally/core/roster";
import { blankSeats, differingSeats, reseat, STATUSES, unmarked } from "@desktally/core/seats";
import { Banner } from "@desktally/ui/display/Banner";
import type { Marking } from "@desktally/ui/seats/useMarking";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useStore } from "zustand";

const ADOPT = "Use current roster";

/** Says when the check's roster is not the class's current one, and offers to change it. */
export function OlderRoster({ marking, roster }: { marking: Marking; roster: Roster }) {
  const { confirmLoss } = useOverlays();
  const own = useStore(marking.store, ({ seats }) => unmarked(seats));
  const changed = differingSeats(own, blankSeats(roster));
  if (changed.length === 0) return null;

  async function adopt() {
    const { seats, dropped } = reseat(marking.current(), roster);
    const losses = STATUSES.flatMap((status) => {
      const numbers = dropped.filter(({ state }) => state === status).map(({ seat }) => seat);
      return numbers.length > 0 ? `${nameSeats(numbers)} (${STATE_WORDS[status]})` : [];
    });
    const message = `The class now has ${describeRoster(roster)}. This drops the marks for ${losses.join(" and ")}.`;
    if (
      losses.length === 0 ||
      (await confirmLoss({ title: `${ADOPT}?`, message, verb: "Drop marks" }))
    ) {
      marking.replace(seats);
    }
  }

  return (
    <Banner
      tone="primary"
      icon="people-outline"
      text={`This check keeps an earlier roster, which differs from the class’s at ${nameSeats(changed)}.`}
      actions={[{ label: ADOPT, onPress: adopt }]}
    />
  );
}
