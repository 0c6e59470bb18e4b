import { noonOf, shiftDay, type Day } from "@desktally/core/days";
import { CLASS_COLOURS, makeRecord, newId, type ClassRoom } from "@desktally/core/entities";
import { blankSeats } from "@desktally/core/seats";

export interface SchoolPlan {
  classes: { name: string; studentCount: number; vacantSeats?: number[] }[];
  subjects: string[];
  days: number;
  weekends?: boolean;
}

/** Classes, subjects, and a record for each subject on each school day before `today`. */
export function makeSchool(plan: SchoolPlan, today: Day, seed = 1) {
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const mark = () => (random() < 0.85 ? "s" : "nnnlle"[Math.floor(random() * 6)]!);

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
  const blanks = new Map(classes.map((classRoom) => [classRoom.id, blankSeats(classRoom)]));
  const records = days.flatMap((date) =>
    subjects.map(({ id: subjectId, classId }) =>
      makeRecord({ classId, subjectId, date }, blanks.get(classId)!.replace(/n/g, mark), "teacher"),
    ),
  );
  return { class: classes, subject: subjects, record: records };
}
