import { fc } from "../../../tests/support/properties";
import { classForm, subjectForm } from "../src/forms";
import { freshNames, tidyName } from "../src/names";
import { fitRoster, parseStudentCount } from "../src/roster";

const form =
  (fields, taken = []) =>
  () =>
    classForm(taken).validateSync({ name: "8A", studentCount: "30", vacantSeats: [], ...fields });

test.each([
  ["  7B ", "7B"],
  ["Year 7\r\nBlue", "Year 7 Blue"],
  ["7\u3000\tB\u00a0", "7 B"],
  ["\ufeff7\u200bB\0", "7B"],
  ["👩‍🏫\ud83d", "👩‍🏫"],
])("%j is stored as %j", (typed, stored) => expect(tidyName(typed)).toBe(stored));

test("tidying twice changes nothing more, and leaves only whole characters", () => {
  const unit = fc.oneof(
    fc.constantFrom(..." \n\u200b"),
    fc.nat(0xffff).map((code) => String.fromCharCode(code)),
  );
  fc.assert(
    fc.property(fc.string({ unit }), (typed) => {
      expect(tidyName(tidyName(typed))).toBe(tidyName(typed));
      expect(tidyName(typed).isWellFormed()).toBe(true);
    }),
  );
});

test.each(["7b", "７Ｂ", " 7B\n", "7\u200dB"])("%j clashes with 7B, by name", (name) => {
  expect(form({ name }, ["7B"])).toThrow("already a class called “7B”");
  expect(() => subjectForm(["7B"]).validateSync({ name })).toThrow("already a subject called “7B”");
});

test("a clashing name is quoted as typed, not read as a message template", () => {
  expect(form({ name: "${path}" }, ["${path}"])).toThrow("“${path}”");
});

test.each(["👩‍🏫", "𠮷", "e\u0301"])("%s is one visible character", (character) => {
  expect(form({ name: character.repeat(30) })).not.toThrow();
  expect(form({ name: character.repeat(31) })).toThrow("at most 30 characters. This has 31");
});

test.each(["", "  ", "\u200d", undefined])("%j is no name", (name) => {
  expect(form({ name })).toThrow("Enter a class name");
});

test.each(["３０", " 30 ", "030"])("the count %j is 30", (typed) => {
  expect(parseStudentCount(typed)).toBe(30);
});

test.each(["0", "61", "3e1", "30.5", "-1", "", "0x1e", "3 0", "3²"])(
  "the count %j gets the range",
  (studentCount) => {
    expect(form({ studentCount })).toThrow("from 1 to 60");
  },
);

test("one seat stays active, counting only the vacancies within the count", () => {
  expect(form({ studentCount: "2", vacantSeats: [1, 2] })).toThrow("at least one seat");
  expect(form({ studentCount: "2", vacantSeats: [1, 12] })).not.toThrow();
  expect(fitRoster({ studentCount: 20, vacantSeats: [27, 12, 3] }).vacantSeats).toEqual([3, 12]);
});

test("suggestions name each subject once, less those the class has", () => {
  expect(freshNames(["Math", "Art", "ART", "Music"], ["math"])).toEqual(["Art", "Music"]);
});
