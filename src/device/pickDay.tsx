import { dayOf, noonOf, type Day } from "@desktally/core/days";
import { Button } from "@desktally/ui/controls/Button";
import { usePalette, useScheme } from "@desktally/ui/theme";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";
import type { Device } from "../types/device";

/** Android has a dialog of its own. iOS has a calendar view, which goes in a sheet. */
export const pickDay: Device["pickDay"] = async (title, day, { sheet, coverScreen }) => {
  if (Platform.OS !== "android")
    return sheet<Day>(title, (close) => <Calendar day={day} onPick={close} />);

  const picked = await new Promise<Day | undefined>((resolve) =>
    DateTimePickerAndroid.open({
      mode: "date",
      value: noonOf(day),
      onValueChange: (_, moment) => resolve(dayOf(moment)),
      onDismiss: () => resolve(undefined),
      onError: () => resolve(undefined),
    }),
  );
  // The system's dialog does not say where it was tapped.
  coverScreen();
  return picked;
};

function Calendar({ day, onPick }: { day: Day; onPick: (day: Day) => void }) {
  // Turning the month wheel changes the value too, so only Done ends the choice.
  const [moment, setMoment] = useState(() => noonOf(day));
  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        value={moment}
        onValueChange={(_, chosen) => setMoment(chosen)}
        accentColor={usePalette().primary}
        themeVariant={useScheme()}
        style={styles.calendar}
      />
      <Button label="Done" onPress={() => onPick(dayOf(moment))} />
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
