import { CLASS_COLOURS, type ClassColour } from "@desktally/core/entities";
import { Icon } from "@desktally/ui/display/Icon";
import { Labelled } from "@desktally/ui/controls/Labelled";
import { Inline } from "@desktally/ui/layout/Layout";
import { usePalette } from "@desktally/ui/theme";
import { CLASS_TONES, radius, size } from "@desktally/ui/tokens";
import { Touch } from "@desktally/ui/controls/Touch";
import { StyleSheet, View } from "react-native";

export function ColourChoice({
  value,
  onChange,
}: {
  value: ClassColour;
  onChange: (colour: ClassColour) => void;
}) {
  const palette = usePalette();
  return (
    <Labelled label="Colour">
      <Inline wrap role="radiogroup" aria-label="Colour">
        {CLASS_COLOURS.map((colour) => {
          const paint = palette[CLASS_TONES[colour]];
          const chosen = colour === value;
          return (
            <Touch
              key={colour}
              role="radio"
              aria-label={colour}
              aria-checked={chosen}
              onPress={() => onChange(colour)}
              style={[styles.ring, chosen && { borderColor: paint }]}
            >
              <View style={[styles.dot, { backgroundColor: paint }]}>
                {chosen && <Icon name="checkmark" tone="onPrimary" />}
              </View>
            </Touch>
          );
        })}
      </Inline>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: size.target,
    height: size.target,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: size.stroke,
    borderColor: "transparent",
  },
  dot: { flex: 1, borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
});
