import { anyRoster, anySeats, fc } from "../../../tests/support/properties";
import { describeScore, nameExceptions, nameSeats } from "../src/phrases";
import { blankSeats, reseat, rosterOf, stepSeat, submitRemaining, unmarked } from "../src/seats";
import { tally } from "../src/tally";

const score = (submitted, active) => "s".repeat(submitted).padEnd(active, "n");

test("rates round halves up, for every possible class", () => {
  expect(describeScore(score(20, 28))).toBe("20/28 (71%)");
  expect(describeScore(score(23, 40))).toBe("23/40 (58%)");
  for (let active = 1n; active <= 60n; active++) {
    for (let submitted = 0n; submitted <= active; submitted++) {
      const exact = (200n * submitted + active) / (2n * active);
      expect(tally(score(Number(submitted), Number(active))).rate).toBe(Number(exact));
    }
  }
});

test("late and excused are not submitted, and vacant seats are in no total", () => {
  expect(describeScore("slevn")).toBe("1/4 (25%)");
  expect(nameExceptions("slevn")).toBe("Not submitted 5 · late 2 · excused 3");
  expect(nameExceptions("svs")).toBe("Everyone submitted");
});

test("a tap cycles not submitted, submitted, late, excused, and leaves a vacant seat", () => {
  expect([..."nslev"].map((seats) => stepSeat(seats, 1, 1)).join("")).toBe("slenv");
});

test("a step back undoes a step, and neither changes the roster", () => {
  fc.assert(
    fc.property(anySeats, fc.integer({ min: 1, max: 60 }), (seats, seat) => {
      const stepped = stepSeat(seats, seat, 1);
      expect(stepSeat(stepped, seat, -1)).toBe(seats);
      expect(rosterOf(stepped)).toEqual(rosterOf(seats));
    }),
  );
});

test("marking all changes only the seats not submitted", () => {
  expect(submitRemaining("nslevn")).toBe("sslevs");
});

test("a roster survives being packed", () => {
  fc.assert(
    fc.property(anyRoster, (roster) => void expect(rosterOf(blankSeats(roster))).toEqual(roster)),
  );
});

test("on another roster, every mark is either kept or named as dropped", () => {
  fc.assert(
    fc.property(anySeats, anyRoster, (before, roster) => {
      const { seats, dropped } = reseat(before, roster);
      expect(unmarked(seats)).toBe(blankSeats(roster));
      const lost = [...before].flatMap((letter, i) =>
        "sle".includes(letter) && seats[i] !== letter ? i + 1 : [],
      );
      expect(dropped.map(({ seat }) => seat)).toEqual(lost);
    }),
  );
});

test("seats are named in runs", () => {
  expect(nameSeats([4])).toBe("seat 4");
  expect(nameSeats([1, 2, 7, 26, 27, 28])).toBe("seats 1, 2, 7, 26–28");
});
