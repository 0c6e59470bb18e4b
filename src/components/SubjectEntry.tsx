import { MAX_SUBJECT_NAME } from "@desktally/core/limits";
import { freshNames, visibleLength } from "@desktally/core/names";
import { Chip } from "@desktally/ui/controls/Chip";
import { Field } from "@desktally/ui/controls/Field";
import { Inline, Stack } from "@desktally/ui/layout/Layout";
import { Text } from "@desktally/ui/display/Text";
import type { ComponentProps } from "react";
import { useClasses } from "../hooks/useClasses";

export function SubjectField(
  props: Omit<ComponentProps<typeof Field>, "label"> & { value: string },
) {
  return (
    <Field
      label="Subject name"
      note={`${visibleLength(props.value)}/${MAX_SUBJECT_NAME}`}
      autoCapitalize="words"
      returnKeyType="done"
      submitBehavior="submit"
      {...props}
    />
  );
}

interface SuggestionProps {
  /** The names that this class already has. */
  taken: readonly string[];
  onPick: (name: string) => void;
}

export function SubjectSuggestions({ taken, onPick }: SuggestionProps) {
  const names = freshNames(
    useClasses().subjects.map(({ name }) => name),
    taken,
  );
  if (names.length === 0) return null;
  return (
    <Stack>
      <Text kind="caption" tone="muted">
        From your other classes
      </Text>
      <Inline wrap>
        {names.map((name) => (
          <Chip
            key={name}
            icon="add"
            label={name}
            aria-label={`Add ${name}`}
            onPress={() => onPick(name)}
          />
        ))}
      </Inline>
    </Stack>
  );
}
