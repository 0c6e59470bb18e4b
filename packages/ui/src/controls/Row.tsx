import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../display/Icon";
import { Text } from "../display/Text";
import { Tile } from "../display/Tile";
import { space, type Tone } from "../tokens";
import { Touch } from "./Touch";

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the row a radio button. */
  chosen?: boolean;
  /** Shows that the row opens something. */
  chevron?: boolean;
  onPress?: () => void;
  /** Controls of their own, at the row's end. */
  after?: ReactNode;
}

export function Row({
  title,
  detail,
  icon,
  tone = "primary",
  chosen,
  chevron,
  onPress,
  after,
}: Props) {
  const radio = chosen !== undefined;
  const content = (
    <>
      {radio && (
        <Icon
          name={chosen ? "radio-button-on" : "radio-button-off"}
          size={22}
          tone={chosen ? "primary" : "outline"}
        />
      )}
      {icon && (
        <Tile tone={tone}>
          <Icon name={icon} size={22} tone={tone} />
        </Tile>
      )}
      <View style={styles.words}>
        <Text kind="card">{title}</Text>
        {!!detail && (
          <Text kind="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {chevron && <Icon name="chevron-forward" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touch
          role={radio ? "radio" : "button"}
          aria-checked={chosen}
          onPress={onPress}
          style={styles.main}
        >
          {content}
        </Touch>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 60,
    paddingVertical: 10,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  words: { flex: 1, gap: 2 },
});
