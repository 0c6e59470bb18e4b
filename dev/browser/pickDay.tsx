import { isDay, type Day } from "@desktally/core/days";
import { Button } from "@desktally/ui/controls/Button";
import { usePalette, useScheme } from "@desktally/ui/theme";
import { radius, space } from "@desktally/ui/tokens";
import { useState } from "react";
import type { Device } from "../../src/types/device";

export const pickDay: Device["pickDay"] = (title, day, { sheet }) =>
  sheet<Day>(title, (close) => <DateInput title={title} day={day} onPick={close} />);

function DateInput({
  title,
  day,
  onPick,
}: {
  title: string;
  day: Day;
  onPick: (day: Day) => void;
}) {
  const [value, setValue] = useState(day);
  const palette = usePalette();
  const style = {
    colorScheme: useScheme(),
    color: palette.text,
    background: palette.surface,
    border: `1px solid ${palette.outline}`,
    borderRadius: radius.card,
    padding: space.md,
    font: "16px Roboto, system-ui",
  };
  return (
    <>
      <input
        type="date"
        aria-label={title}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={style}
      />
      <Button label="Done" disabled={!isDay(value)} onPress={() => onPick(value)} />
    </>
  );
}
