import { listNames } from "@desktally/core/phrases";
import { parseRecoveryKey, TOKEN_LENGTH } from "@desktally/core/sync/token";
import { Button } from "@desktally/ui/controls/Button";
import { Field } from "@desktally/ui/controls/Field";
import { Text } from "@desktally/ui/display/Text";
import { useDismissGuard, useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useFormik } from "formik";
import { useAttempt } from "../hooks/useAttempt";
import type { Sync } from "../state/sync/sync";
import { problemOf } from "../types/errors";
import { explainError } from "../wording/errors";

/** Returns the way to ask for a recovery key and join its account. */
export function useRecoveryKeySheet() {
  const { ask, confirmLoss, sheet, toast } = useOverlays();
  const attempt = useAttempt();

  async function offerToDelete(sync: Sync, earlierKey: string) {
    const wanted = await confirmLoss({
      title: "Delete the earlier cloud copy?",
      message:
        "This device’s records now sync under the key you entered. Its earlier copy is still on the server; keep it if another device uses it.",
      verb: "Delete earlier copy",
      cancel: "Keep it",
    });
    if (wanted) await deleteEarlier(sync, earlierKey);
  }

  async function deleteEarlier(sync: Sync, earlierKey: string) {
    toast("Deleting the earlier copy…");
    if (await sync.deleteEarlierCopy(earlierKey)) return toast("Earlier copy deleted");
    const again = await ask({
      title: "The deletion is not confirmed",
      message: "The server did not answer, so the earlier copy may still be there.",
      answers: ["Try again"],
    });
    if (again) await deleteEarlier(sync, earlierKey);
  }

  return async function askForKey(sync: Sync) {
    const closed = new AbortController();

    async function join(token: string, close: () => void) {
      const { here, there } = await sync.previewJoin(token);
      if (closed.signal.aborted) return;
      if (here.length > 0 && there.length > 0 && !(await ask(mergeQuestion(here, there)))) return;
      const joined = await sync.join(token, closed.signal);
      if (!joined) return;
      close();
      toast("Recovery key accepted");
      const { leftBehind } = joined;
      if (leftBehind)
        void attempt(() => offerToDelete(sync, leftBehind), "Could not delete the earlier copy");
    }

    await sheet("Use a recovery key", (close) => <KeyForm onKey={(token) => join(token, close)} />);
    closed.abort();
  };
}

const mergeQuestion = (here: string[], there: string[]) => ({
  title: "Merge with this cloud copy?",
  message:
    `This device has ${listNames(here)}. The cloud copy has ${listNames(there)}. ` +
    "Every device with this key will then have all of them, and a merge cannot be undone.",
  answers: ["Merge"],
});

function KeyForm({ onKey }: { onKey: (token: string) => Promise<void> }) {
  const form = useFormik({
    initialValues: { key: "" },
    async onSubmit({ key }, { setErrors }) {
      const token = parseRecoveryKey(key);
      if (!token)
        return setErrors({
          key: `That is not a recovery key. Check each of its ${TOKEN_LENGTH} letters and digits.`,
        });
      try {
        await onKey(token);
      } catch (error) {
        const unknown = problemOf(error) === "unknownKey";
        setErrors({
          key: unknown ? "No cloud copy has this key. Check it for a slip." : explainError(error),
        });
      }
    },
  });
  // During Restore, closing is how the teacher calls it off, so it must not wait for an answer.
  useDismissGuard(form.dirty && !form.isSubmitting);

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
        onSubmitEditing={form.isSubmitting ? undefined : form.submitForm}
      />
      <Button label="Restore" busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
