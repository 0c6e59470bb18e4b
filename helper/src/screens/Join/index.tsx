import { parseCode } from "@desktally/core/pairing/invitation";
import { Banner } from "@desktally/ui/display/Banner";
import { Button } from "@desktally/ui/controls/Button";
import { Field } from "@desktally/ui/controls/Field";
import { Header } from "@desktally/ui/layout/Header";
import { Screen } from "@desktally/ui/layout/Screen";
import { space, typeScale } from "@desktally/ui/tokens";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSession, useSessionState } from "../../hooks/useSession";
import { Scanner } from "./components/Scanner";
import { Steps } from "./components/Steps";
import { ENDINGS } from "./functions/endings";

const KEPT = "Your marks are kept. Join the same session again to finish.";
const SENT = `${ENDINGS.unanswered} If it did not, you can join again.`;
const GOOD_NEWS = { tone: "primary", icon: "checkmark-circle-outline" } as const;

export function Join() {
  const { join } = useSession();
  const { step, ending, kept } = useSessionState((state) => state);
  const [typed, setTyped] = useState("");
  const [malformed, setMalformed] = useState<string>();

  function joinByCode() {
    const code = parseCode(typed);
    if (code) void join({ code });
    else setMalformed(typed);
  }

  return (
    <Screen
      header={<Header brand title="DeskTally Helper" subtitle="Count homework for your teacher" />}
      footer={<Button label="Join" busy={step.phase === "joining"} onPress={joinByCode} />}
    >
      {ending && <Banner text={ENDINGS[ending]} {...(ending === "arrivedEarlier" && GOOD_NEWS)} />}
      {kept.length > 0 && (
        <Banner tone="primary" icon="create-outline" text={kept.at(-1)?.sent ? SENT : KEPT} />
      )}
      <Field
        label="Pairing code"
        note="On your teacher’s screen"
        placeholder="••• •••"
        inputMode="numeric"
        maxFontSizeMultiplier={1.5}
        value={typed}
        error={malformed === typed ? "Enter the six digits of the code." : undefined}
        onChangeText={setTyped}
        onSubmitEditing={joinByCode}
        style={styles.code}
      />
      <Scanner onScan={join} />
      <Steps />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { ...typeScale.code, paddingVertical: space.md, textAlign: "center" },
});
