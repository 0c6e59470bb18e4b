import { isActive, type Slot } from "@desktally/core/entities";
import { Banner } from "@desktally/ui/display/Banner";
import { Button } from "@desktally/ui/controls/Button";
import { Screen } from "@desktally/ui/layout/Screen";
import { Text } from "@desktally/ui/display/Text";
import { useFormik } from "formik";
import type { ReactNode } from "react";
import { ClassChoice } from "../../../components/ClassChoice";
import { Deleted } from "../../../components/Deleted";
import { SlotFields } from "../../../components/SlotFields";
import { useRelayReachable } from "../../../hooks/queries";
import { useAttempt } from "../../../hooks/useAttempt";
import { useClasses, useSlotDetails } from "../../../hooks/useClasses";
import { useServices } from "../../../hooks/useServices";
import type { HelperSession } from "../../../types/session";

const UNREACHABLE =
  "The relay cannot be reached, so a session cannot start. Check your connection. If the server is on " +
  "your school’s network, open the system settings and allow DeskTally to use the local network.";

interface Props {
  header: ReactNode;
  initial: Slot;
  /** How the session that was just on this screen ended. */
  ended: HelperSession["state"] | undefined;
}

export function SessionSetup({ header, initial, ended }: Props) {
  const { pairing, device } = useServices();
  const attempt = useAttempt();
  const { classes, subjects } = useClasses();
  const reach = useRelayReachable();
  const form = useFormik({
    initialValues: initial,
    onSubmit: (slot) => attempt(() => pairing!.start(slot), "Could not start the session"),
  });
  const slot = form.values;
  const details = useSlotDetails(slot);
  const subjectsOf = (classId: string) =>
    subjects.filter((subject) => subject.classId === classId && isActive(subject));
  if (!details) return <Deleted what="class or subject" />;

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Start"
          disabled={!reach.data}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      {!pairing && (
        <Banner text="This build has no server address, so it cannot run helper sessions." />
      )}
      {reach.data === false && (
        <Banner
          text={UNREACHABLE}
          actions={[
            { label: "Open system settings", onPress: device.openSystemSettings },
            { label: "Try again", onPress: reach.retry },
          ]}
        />
      )}
      {ended && (
        <Banner
          text={`The session ${ended === "expired" ? "expired" : "was cancelled"} before a count arrived. You can start another.`}
        />
      )}
      <Text tone="muted">
        A student counts once, in the DeskTally Helper app. Nothing is saved until you confirm it.
      </Text>
      <ClassChoice
        classes={classes.filter((option) => isActive(option) && subjectsOf(option.id).length > 0)}
        value={details.classRoom}
        onChange={(classId) =>
          form.setValues({ ...slot, classId, subjectId: subjectsOf(classId)[0]!.id })
        }
      />
      <SlotFields subjects={subjectsOf(slot.classId)} value={slot} onChange={form.setValues} />
    </Screen>
  );
}
