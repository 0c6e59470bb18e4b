import type { ReactNode } from "react";
import { Inline, Stack } from "../layout/Layout";
import { Text } from "../display/Text";
import { useAnnounce } from "../display/useAnnounce";

export interface LabelProps {
  label: string;
  /** A counter or hint opposite the label. */
  note?: string;
  error?: string;
}

export function Labelled({ label, note, error, children }: LabelProps & { children: ReactNode }) {
  return (
    <Stack>
      <Inline spread wrap gap="xs">
        <Text kind="label">{label}</Text>
        {!!note && (
          <Text kind="caption" tone="muted">
            {note}
          </Text>
        )}
      </Inline>
      {children}
      <FieldError error={error} />
    </Stack>
  );
}

export function FieldError({ error }: Pick<LabelProps, "error">) {
  useAnnounce(error);
  if (!error) return null;
  return (
    <Text role="alert" tone="danger">
      {error}
    </Text>
  );
}
