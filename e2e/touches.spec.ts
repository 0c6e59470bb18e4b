import { centreOf, openFingers } from "./support/fingers";
import { expect, test } from "./support/test";

test.use({ hasTouch: true });

let fingers;
const marksOn = (teacher) => () =>
  teacher
    .seats()
    .evaluateAll((seats) => seats.map((seat) => seat.ariaLabel.split(", ")[1][0]).join(""));
const seatPoints = async (teacher) => [
  null,
  ...(await Promise.all((await teacher.seats().all()).map(centreOf))),
];

/** With the clock stopped, only the test decides how long a finger stays down. */
async function openCheck(teacher, classRoom) {
  await teacher.open();
  await teacher.addClass(classRoom);
  await teacher.openCheck();
  await expect(teacher.seat(1)).toBeVisible();
  await teacher.page.clock.pauseAt((await teacher.page.evaluate("Date.now()")) + 5000);
  fingers = await openFingers(teacher.page);
  return seatPoints(teacher);
}

test("six seats tapped by two thumbs, each landing before the last lifts, are all marked", async ({
  teacher,
  page,
}) => {
  const at = await openCheck(teacher);
  const seats = [25, 28, 26, 29, 20, 23];
  for (const [turn, seat] of seats.entries()) {
    await fingers.land(turn % 2, at[seat]);
    await page.clock.runFor(30);
    if (turn > 0) await fingers.lift((turn + 1) % 2);
    await page.clock.runFor(60);
  }
  await fingers.lift(1);
  await expect(teacher.seats("submitted")).toHaveText([/20/, /23/, /25/, /26/, /28/, /29/]);
  await teacher.sees("6/28", /^0 late$/);
});

test("taps count beside a finger that holds a seat and one that rests on a vacant seat", async ({
  teacher,
  page,
}) => {
  const at = await openCheck(teacher);
  await fingers.land(1, at[12]);
  await fingers.land(2, at[1]);
  await page.clock.runFor(10);
  await expect(teacher.seat(1)).toHaveCSS("opacity", "0.65");
  for (const seat of [2, 3, 3]) {
    await fingers.tap(at[seat]);
    await page.clock.runFor(200);
  }
  await fingers.lift(1);
  await fingers.lift(2);
  await expect.poll(marksOn(teacher)).toMatch(/^esln+vn+vn+$/);
  await expect(teacher.seat(1)).toHaveCSS("opacity", "1");
});

test("200 fast, overlapping taps and holds end with exactly the expected marks", async ({
  teacher,
  page,
}) => {
  const at = await openCheck(teacher);
  const steps = at.slice(1).map(() => 0);
  let seed = 20250304;
  const below = (limit) => (seed = (seed * 48271) % 2147483647) % limit;

  const events = [];
  const freeAt = [0, 0, 0];
  for (let touch = 0, time = 0; touch < 200; touch++) {
    const id = freeAt.indexOf(Math.min(...freeAt));
    const seat = 1 + below(30);
    const holds = below(6) === 0;
    time = Math.max(time + 20 + below(50), freeAt[id] + 1);
    freeAt[id] = time + (holds ? 400 : 50) + below(100);
    events.push([time, () => fingers.land(id, at[seat])], [freeAt[id], () => fingers.lift(id)]);
    steps[seat - 1] += holds ? 3 : 1;
  }
  let now = 0;
  for (const [time, happen] of events.sort(([a], [b]) => a - b)) {
    await page.clock.runFor(time - now);
    now = time;
    await happen();
  }
  const expected = steps.map((count, index) =>
    [12, 27].includes(index + 1) ? "v" : "nsle"[count % 4],
  );
  await expect.poll(marksOn(teacher)).toBe(expected.join(""));
});

test.describe("on a grid that scrolls", () => {
  test.use({ viewport: { width: 360, height: 560 } });

  test("a finger that scrolls marks nothing, and the next tap hits the seat now under it", async ({
    teacher,
    page,
  }) => {
    const at = await openCheck(teacher, { count: "60", vacant: [] });
    await fingers.land(0, at[32]);
    for (let step = 1; step <= 10; step++)
      await fingers.move(0, { ...at[32], y: at[32].y - step * 25 });
    await page.clock.runFor(600);
    await fingers.lift(0);
    await expect(teacher.seat(60)).toBeInViewport({ ratio: 1 });
    await teacher.seat(58).click({ trial: true });
    await fingers.tap(await centreOf(teacher.seat(58)));
    await page.clock.runFor(10);
    await expect.poll(marksOn(teacher)).toBe(`${"n".repeat(57)}snn`);
  });

  test("a second finger on the footer does not mark the seat hidden under it", async ({
    teacher,
    page,
  }) => {
    const at = await openCheck(teacher, { count: "60", vacant: [] });
    await expect(teacher.seat(57)).not.toBeInViewport();
    await fingers.land(1, at[1]);
    await fingers.tap(at[57]);
    await page.clock.runFor(10);
    await fingers.lift(1);
    await page.clock.runFor(10);
    await expect.poll(marksOn(teacher)).toBe(`s${"n".repeat(59)}`);
  });
});

test("a seat works by keyboard, and quick repeats on a seat and on Undo all count", async ({
  teacher,
  page,
}) => {
  const at = await openCheck(teacher);
  await teacher.seat(1).press("Enter");
  await teacher.seat(1).press("Space");
  for (const point of [
    at[2],
    at[2],
    at[2],
    ...Array(2).fill(await centreOf(teacher.button("Undo"))),
  ]) {
    await fingers.tap(point);
    await page.clock.runFor(80);
  }
  await expect.poll(marksOn(teacher)).toMatch(/^lsn/);
});

test("a quick tap somewhere else counts at once", async ({ teacher, page }) => {
  const at = await openCheck(teacher);
  await fingers.tap(await centreOf(teacher.button("Mark all submitted")));
  await fingers.tap(at[1]);
  await page.clock.runFor(10);
  await expect.poll(marksOn(teacher)).toMatch(/^ls/);
});

test("taps that roll between seats, buttons and owed items each count once", async ({
  teacher,
  page,
}) => {
  async function roll(...controls) {
    const points = await Promise.all(controls.map(centreOf));
    for (const [turn, point] of points.entries()) {
      await fingers.land(turn, point);
      await page.clock.runFor(30);
      if (turn > 0) await fingers.lift(turn - 1);
    }
    await fingers.lift(points.length - 1);
    await page.clock.runFor(600);
  }
  await openCheck(teacher, { count: "6", vacant: [] });
  await roll(teacher.button("Mark all submitted"), teacher.seat(5));
  await expect.poll(marksOn(teacher)).toBe("ssssls");
  await roll(teacher.button("Undo"), teacher.button("Undo"), teacher.seat(1));
  await expect.poll(marksOn(teacher)).toBe("snnnnn");
  await roll(teacher.seat(2), teacher.button("Save"));
  await teacher.sees("Math 2/6");

  await teacher.tap(/^Still owed/);
  await page.clock.runFor(600);
  await roll(teacher.item("Seat 3,"), teacher.item("Seat 5,"));
  await teacher.sees("2 items, 2 seats");
});
