import { seatNumbers } from "@desktally/core/roster";
import type { SchoolPlan } from "./school";

const year: SchoolPlan = {
  classes: [
    { name: "7B", studentCount: 30, vacantSeats: [12, 27] },
    { name: "8A", studentCount: 35 },
    { name: "9C", studentCount: 42, vacantSeats: [5] },
    { name: "10D", studentCount: 60 },
    { name: "11A", studentCount: 24 },
    { name: "12B", studentCount: 18, vacantSeats: [3] },
  ],
  subjects: ["Math", "English", "Science"],
  days: 190,
};

/** The values of `?sample=`. */
export const PLANS: Record<string, SchoolPlan> = {
  year,
  decade: { ...year, days: 1900 },
  /** The largest export that ten subjects can make. */
  full: {
    classes: [{ name: "10D", studentCount: 60 }],
    subjects: seatNumbers(10).map((number) => `Subject ${number}`),
    days: 366,
    weekends: true,
  },
  /** The most that Still owed is asked to list. */
  behind: {
    classes: [{ name: "10D", studentCount: 60 }],
    subjects: seatNumbers(12).map((number) => `Subject ${number}`),
    days: 30,
    weekends: true,
    owedShare: 1 / 3,
  },
  /** Long lists, and names at their limits. */
  crowded: {
    classes: seatNumbers(30).map((number) => ({
      name: `${number} ${number % 2 ? "International Baccalaureate Two" : "國際文憑雙語實驗班".repeat(4)}`
        .slice(0, 30)
        .trim(),
      studentCount: 61 - number,
    })),
    subjects: seatNumbers(12).map((number) =>
      `${number} ${number % 2 ? "Environmental Studies" : "W".repeat(20)}`.slice(0, 20),
    ),
    days: 3,
    weekends: true,
  },
};
