import { parseRecoveryKey, TOKEN_LENGTH } from "@desktally/core/sync/token";
import { Button } from "@desktally/ui/Button";
import { Field } from "@desktally/ui/Field";
import { Text } from "@desktally/ui/Text";
import { useDismissGuard, useOverlays } from "@desktally/ui/useOverlays";
import { useFormik } from "formik";
import { explain, isUnknownAccount } from "../api/client";
import { useAttempt } from "../hooks/useAttempt";
import type { Sync } from "../state/sync";

/** Returns the way to ask for a recovery key and join its account. */
export function useRecoveryKeySheet() {
  const { confirmLoss, sheet, toast } = useOverlays();
  const attempt = useAttempt();

  return async (sync: Sync) => {
    const joined = await sheet<Joined>("Use a recovery key", (close) => (
      <KeyForm sync={sync} onJoined={close} />
    ));
    if (!joined) return;
    toast("Recovery key accepted");
    const { leftBehind } = joined;
    if (!leftBehind) return;
    const answer = await confirmLoss({
      title: "Delete the earlier cloud copy?",
      message:
        "This device’s records now sync under the key you entered. Its earlier copy is still on the server; keep it if another device uses it.",
      verb: "Delete earlier copy",
      cancel: "Keep it",
    });
    if (answer)
      await attempt(() => sync.eraseLeftBehind(leftBehind), "Could not delete the earlier copy");
  };
}

interface Joined {
  leftBehind: string | null;
}

function KeyForm({ sync, onJoined }: { sync: Sync; onJoined: (joined: Joined) => void }) {
  const form = useFormik({
    initialValues: { key: "" },
    async onSubmit({ key }, { setErrors }) {
      const token = parseRecoveryKey(key);
      if (!token)
        return setErrors({
          key: `That is not a recovery key. Check each of its ${TOKEN_LENGTH} letters and digits.`,
        });
      try {
        onJoined({ leftBehind: await sync.join(token) });
      } catch (error) {
        setErrors({
          key: isUnknownAccount(error)
            ? "No cloud copy has this key. Check it for a slip."
            : explain(error),
        });
      }
    },
  });
  useDismissGuard(form.dirty);

  return (
    <>
      <Text tone="muted">
        Your other device shows the key in Settings. Anything already on this device is kept and
        merged.
      </Text>
      <Field
        label="Recovery key"
        autoFocus
        autoCapitalize="characters"
        value={form.values.key}
        error={form.errors.key}
        onChangeText={form.handleChange("key")}
        onSubmitEditing={form.submitForm}
      />
      <Button label="Restore" busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
