import { lastDays, type Day } from "@desktally/core/days";
import { countItems, listBySeat } from "@desktally/core/owed";
import { Segmented } from "@desktally/ui/controls/Choices";
import { memo, useDeferredValue } from "react";
import { useRecords } from "../../../hooks/queries";
import { useClasses, type ShownClass } from "../../../hooks/useClasses";

const LONGEST = 30;
const PERIODS = [
  { days: 1, name: "Today" },
  { days: 7, name: "7 days" },
  { days: LONGEST, name: "30 days" },
];

interface Props {
  classRoom: ShownClass;
  today: Day;
  /** In days. */
  value: number;
  onChange: (days: number) => void;
}

export const PeriodChoice = memo(function PeriodChoice({ classRoom, today, ...choice }: Props) {
  const { subjects } = useClasses();
  const query = useRecords({ classId: classRoom.id, range: lastDays(LONGEST, today) });
  // Counting a month must not hold up the list, or a tick in it.
  const records = useDeferredValue(query.data);
  const options = PERIODS.map(({ days, name }) => {
    const { start } = lastDays(days, today);
    const inPeriod = records?.filter(({ date }) => date >= start);
    const count = inPeriod ? countItems(listBySeat(classRoom, subjects, inPeriod)) : "…";
    return { value: days, label: `${name} (${count})` };
  });
  return <Segmented label="Period" options={options} {...choice} />;
});
