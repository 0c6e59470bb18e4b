import { addClass, listClassesAndSubjects } from "../../src/db/classes";

/** Adds a class of four seats, and returns a slot of its first subject. */
export async function seedClass(db, name = "7B", subjectNames = ["Math"]) {
  await addClass(
    db,
    { name, studentCount: 4, vacantSeats: [], seatsPerRow: null, colour: "blue" },
    subjectNames,
  );
  const { classes, subjects } = await listClassesAndSubjects(db);
  const classId = classes.at(-1).id;
  return {
    classId,
    subjectId: subjects.find((subject) => subject.classId === classId).id,
    date: "2025-03-04",
  };
}
