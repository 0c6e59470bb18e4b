import { MAX_SUBJECT_NAME } from "@desktally/core/limits";
import { freshNames, nameKey, visibleLength } from "@desktally/core/names";
import { counted, isolate } from "@desktally/core/phrases";
import { readSubjects, subjectsProblem } from "@desktally/core/subject-list";
import { Chip } from "@desktally/ui/controls/Chip";
import { Field } from "@desktally/ui/controls/Field";
import { Text } from "@desktally/ui/display/Text";
import { Inline, Stack } from "@desktally/ui/layout/Layout";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import type { ComponentProps } from "react";
import { useClasses } from "../hooks/useClasses";

const MOST_LINES = 4;

export const lengthNote = (name: string) => `${visibleLength(name)}/${MAX_SUBJECT_NAME}`;

interface FieldProps extends Pick<
  ComponentProps<typeof Field>,
  "error" | "autoFocus" | "placeholder" | "after"
> {
  value: string;
  onChangeText: (text: string) => void;
  onEnter: () => void;
}

/** Takes one subject or a pasted list. A field of one line would join the list's lines into one name. */
export function SubjectListField({ value, onChangeText, onEnter, ...rest }: FieldProps) {
  const names = readSubjects(value).withCommas;
  const lines = value.split("\n").length;

  function change(text: string) {
    // Some keyboards type Enter as a line break in a field of several lines.
    const isEnter =
      text.length === value.length + 1 && text.replaceAll("\n", "") === value.replaceAll("\n", "");
    if (isEnter) onEnter();
    else onChangeText(text);
  }

  return (
    <Field
      label="Subject name"
      note={names.length > 1 ? counted(names.length, "subject") : lengthNote(value)}
      multiline
      numberOfLines={Math.min(lines, MOST_LINES)}
      autoCapitalize="words"
      returnKeyType="done"
      submitBehavior="submit"
      value={value}
      onChangeText={change}
      onSubmitEditing={onEnter}
      {...rest}
    />
  );
}

/** Returns the way to read typed subjects, asking what any commas mean. It gives null if they cannot be added. */
export function useTypedSubjects() {
  const { ask } = useOverlays();

  async function chooseReading(typed: string) {
    const { withCommas, splitAtCommas } = readSubjects(typed);
    if (splitAtCommas.length <= withCommas.length) return splitAtCommas;
    const split = `Add ${splitAtCommas.length} subjects`;
    const whole = withCommas.length > 1 ? `Add ${withCommas.length} subjects` : "Add one subject";
    const quoted = (names: string[]) => names.map((name) => `“${isolate(name)}”`).join(", ");
    const answer = await ask({
      title: withCommas.length > 1 ? "How many subjects?" : "One subject or several?",
      message: `This could be ${quoted(splitAtCommas)}, or just ${quoted(withCommas)}.`,
      answers: [split, whole],
    });
    if (!answer) return null;
    return answer === split ? splitAtCommas : withCommas;
  }

  return async function read(
    typed: string,
    taken: readonly string[],
    onProblem: (problem: string) => void,
  ) {
    const names = await chooseReading(typed);
    if (!names) return null;
    const problem = subjectsProblem(names, taken);
    if (problem) onProblem(problem);
    return problem ? null : freshNames(names, taken);
  };
}

interface SuggestionProps {
  /** The names that this class already has. */
  taken: readonly string[];
  typed: string;
  /** `stillTyped` is empty if the typed text was the start of a word in the chosen name. */
  onPick: (name: string, stillTyped: string) => void;
}

export function SubjectSuggestions({ taken, typed, onPick }: SuggestionProps) {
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
            onPress={() =>
              onPick(name, ` ${nameKey(name)}`.includes(` ${nameKey(typed)}`) ? "" : typed)
            }
          />
        ))}
      </Inline>
    </Stack>
  );
}
