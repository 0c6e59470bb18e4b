import { noonOf, shiftDay, type Day } from "@desktally/core/days";
import { CLASS_COLOURS, makeRecord, newId, type ClassRoom } from "@desktally/core/entities";
import { blankSeats } from "@desktally/core/seats";

export interface SchoolPlan {
  classes: { name: string; studentCount: number; vacantSeats?: number[] }[];
  subjects: string[];
  days: number;
  weekends?: boolean;
  /** The share of all marks that are "not submitted". Without it, a few seats owe most of what is owed. */
  owedShare?: number;
}

/** Classes, subjects, and a record for each subject on each school day before `today`. */
export function makeSchool(plan: SchoolPlan, today: Day, seed = 1) {
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const pick = (letters: string) => letters[Math.floor(random() * letters.length)]!;

  function mark(seat: number, day: number, classNumber: number) {
    if (plan.owedShare) return random() < plan.owedShare ? "n" : "s";
    // An absence takes the whole day.
    const isAbsent = (seat * 37 + day * 11 + classNumber * 5) % 83 === 0;
    const isOftenBehind = [3, 9, 24].includes((seat + classNumber * 2) % 29);
    if (isAbsent) return "e";
    if (isOftenBehind) return pick("ssssslln");
    return random() < 0.985 ? "s" : pick("llln");
  }

  const days: Day[] = [];
  for (let day = shiftDay(today, -1); days.length < plan.days; day = shiftDay(day, -1)) {
    if (plan.weekends || noonOf(day).getDay() % 6 !== 0) days.push(day);
  }
  days.reverse();

  const classes = plan.classes.map((fields, order): ClassRoom => ({
    id: newId(),
    vacantSeats: [],
    ...fields,
    seatsPerRow: null,
    colour: CLASS_COLOURS[order % CLASS_COLOURS.length]!,
    order,
    archived: false,
    createdAt: noonOf(days[0] ?? today).toISOString(),
  }));
  const subjects = classes.flatMap(({ id: classId }) =>
    plan.subjects.map((name, order) => ({ id: newId(), classId, name, order, archived: false })),
  );
  const records = days.flatMap((date, day) =>
    subjects.map(({ id: subjectId, classId }) => {
      const classRoom = classes.find(({ id }) => id === classId)!;
      const seats = blankSeats(classRoom).replace(/n/g, (_, at: number) =>
        mark(at + 1, day, classRoom.order),
      );
      return makeRecord({ classId, subjectId, date }, seats, "teacher");
    }),
  );
  return { class: classes, subject: subjects, record: records };
}
