import { isActive } from "@desktally/core/entities";
import { describeScore } from "@desktally/core/phrases";
import { Button } from "@desktally/ui/controls/Button";
import { Banner } from "@desktally/ui/display/Banner";
import { Text } from "@desktally/ui/display/Text";
import { Screen } from "@desktally/ui/layout/Screen";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { ClassChoice } from "../../../components/ClassChoice";
import { Deleted } from "../../../components/Deleted";
import { SlotFields } from "../../../components/SlotFields";
import { useRelayReachable } from "../../../hooks/queries";
import { useAttempt } from "../../../hooks/useAttempt";
import { useClasses } from "../../../hooks/useClasses";
import { useServices } from "../../../hooks/useServices";
import type { Pairing } from "../../../state/pairing";
import type { Routes } from "../../../types/routes";
import type { HelperSession } from "../../../types/session";
import { describeEnding, UNSTORED_COUNT } from "../../../wording/session";
import { useSessionSlot } from "../functions/useSessionSlot";

const UNREACHABLE =
  "The relay cannot be reached, so a session cannot start. Check your connection. If the server is on " +
  "your school’s network, open the system settings and allow DeskTally to use the local network.";

interface Props {
  header: ReactNode;
  wanted: Routes["HelperSession"];
  /** The session that was just on this screen. */
  ended: HelperSession | null;
}

export function SessionSetup({ header, wanted, ended }: Props) {
  const { pairing, device } = useServices();
  const attempt = useAttempt();
  const all = useClasses();
  const reachable = useRelayReachable();
  const [starting, setStarting] = useState(false);
  const { classRoom, subjects, subject, slot, record, setChoice } = useSessionSlot(wanted);
  if (!classRoom || !subject || !slot) return <Deleted what="class or subject" />;

  const countable = all.classes.filter(
    (option) =>
      isActive(option) && all.subjects.some((own) => own.classId === option.id && isActive(own)),
  );

  async function start() {
    setStarting(true);
    await attempt(() => pairing!.start(slot!), "Could not start the session");
    setStarting(false);
  }

  return (
    <Screen
      header={header}
      footer={<Button label="Start" disabled={!reachable.data} busy={starting} onPress={start} />}
    >
      {!pairing && (
        <Banner text="This copy of DeskTally was set up without a server, so it cannot run helper sessions." />
      )}
      {reachable.data === false && (
        <Banner
          text={UNREACHABLE}
          actions={[
            { label: "Open system settings", onPress: device.openSystemSettings },
            { label: "Try again", onPress: reachable.retry },
          ]}
        />
      )}
      {pairing && <LastSession pairing={pairing} ended={ended} />}
      <Text tone="muted">
        A student counts once, in the DeskTally Helper app. Nothing is saved until you confirm it.
      </Text>
      <ClassChoice
        classes={countable}
        value={classRoom}
        onChange={(classId) => setChoice({ classId, date: slot.date })}
      />
      <SlotFields subjects={subjects} value={slot} onChange={setChoice} />
      {record && (
        <Banner
          tone="primary"
          icon="information-circle-outline"
          text={`${subject.label} already has a record for this date, with ${describeScore(record.seats)}. Review will show both.`}
        />
      )}
    </Screen>
  );
}

function LastSession({ pairing, ended }: { pairing: Pairing; ended: HelperSession | null }) {
  const { hasUnstoredCount } = useStore(pairing.store);
  if (hasUnstoredCount) return <Banner tone="danger" text={UNSTORED_COUNT} />;
  return ended && <Banner text={`The session ${describeEnding(ended)}. You can start another.`} />;
}
