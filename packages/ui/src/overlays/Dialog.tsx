import { useLayoutEffect } from "react";
import { ScrollView } from "react-native";
import { Button } from "../controls/Button";
import { Stack } from "../layout/Layout";
import { Text } from "../display/Text";
import { themed } from "../theme";
import { radius, space } from "../tokens";
import { Entrance } from "./Entrance";
import { useCovers } from "./useCovers";

export interface Question<Answer extends string> {
  title: string;
  message: string;
  /** Verbs, the likeliest first. */
  answers?: readonly Answer[];
  /** The answer that destroys something. */
  danger?: NoInfer<Answer>;
  /** The label of the way out. */
  cancel?: string;
}

interface Props<Answer extends string> extends Question<Answer> {
  caption: string | undefined;
  onAnswer: (answer?: Answer) => void;
}

export function Dialog<Answer extends string>({
  title,
  message,
  answers = [],
  danger,
  cancel,
  caption,
  onAnswer,
}: Props<Answer>) {
  const styles = useStyles();
  const { coverScreenIfLate } = useCovers();
  useLayoutEffect(() => coverScreenIfLate(), [coverScreenIfLate]);
  return (
    <Entrance style={styles.dialog}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {!!caption && (
          <Text kind="label" tone="warning" centred>
            {caption}
          </Text>
        )}
        <Text heading={2} kind="section" centred>
          {title}
        </Text>
        <Text tone="muted" centred>
          {message}
        </Text>
        <Stack style={styles.answers}>
          {answers.map((answer, index) => (
            <Button
              key={answer}
              label={answer}
              look={index === 0 ? "filled" : "dashed"}
              tone={answer === danger ? "danger" : "primary"}
              onPress={() => onAnswer(answer)}
            />
          ))}
          <Button
            label={cancel ?? (answers.length > 0 ? "Cancel" : "Close")}
            look="dashed"
            tone="muted"
            onPress={onAnswer}
          />
        </Stack>
      </ScrollView>
    </Entrance>
  );
}

const useStyles = themed((palette) => ({
  dialog: {
    marginVertical: "auto",
    width: "88%",
    maxWidth: 400,
    maxHeight: "88%",
    borderRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  content: { gap: space.sm, padding: space.xl },
  answers: { marginTop: space.md },
}));
