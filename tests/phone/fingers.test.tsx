import { Screen } from "@desktally/ui/layout/Screen";
import { SeatGrid } from "@desktally/ui/seats/SeatGrid";
import { act, render, screen } from "@testing-library/react-native";
import { Platform, View } from "react-native";

const PITCH = 60;
const GAP = 8;
const [onPress, onHold] = [jest.fn(), jest.fn()];
let scrolledBy, down;

const pointOf = (seat) => ({
  pageX: ((seat - 1) % 6) * PITCH + 25,
  pageY: Math.floor((seat - 1) / 6) * PITCH + 25 - scrolledBy,
});

const propsOfViewWith = (name) =>
  screen.UNSAFE_root.find(({ props }) => props.onResponderStart && props[name]).props;

/**
 * Calls the responder as React Native does. iOS targets each finger at its own seat, and Android
 * every finger at the first one's. Both send one copy of an event for each finger that changed.
 */
const send = (handlers, touches) =>
  act(async () => {
    const responder = propsOfViewWith(
      down.size > 1 ? "onStartShouldSetResponderCapture" : "onLayout",
    );
    const targetOf = (touch) =>
      (Platform.OS === "android" ? ([...down.values()][0] ?? touch) : touch).seat;
    const changedTouches = touches.map((touch) => ({ ...touch, target: targetOf(touch) }));
    for (const touch of changedTouches) {
      for (const handler of handlers)
        responder[handler]({
          nativeEvent: { ...touch, changedTouches, touches: [...down.values()] },
        });
    }
  });

function land(...seats) {
  for (const seat of seats) {
    // Both platforms hand out the lowest identifier that is free.
    const taken = [...down.values()].map(({ identifier }) => identifier);
    const identifier = [0, 1, 2].find((free) => !taken.includes(free));
    down.set(seat, { seat, identifier, ...pointOf(seat) });
  }
  return send(
    // A second finger moves the responder from the grid to the screen.
    down.size > 1
      ? [
          "onStartShouldSetResponderCapture",
          "onResponderGrant",
          "onResponderTerminate",
          "onResponderStart",
        ]
      : ["onResponderStart"],
    seats.map((seat) => down.get(seat)),
  );
}

function lift(seat, last = "onResponderRelease") {
  const touch = down.get(seat);
  down.delete(seat);
  return send(down.size > 0 ? ["onResponderEnd"] : ["onResponderEnd", last], [touch]);
}

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  scrolledBy = 0;
  down = new Map();
  View.prototype.measure.mockImplementation(function (report) {
    const isGrid = !!this.props.onResponderStart;
    report(0, 0, 6 * PITCH - GAP, 5 * PITCH - GAP, 0, isGrid ? -scrolledBy : 0);
  });
  render(
    <Screen>
      <SeatGrid seats={`${"n".repeat(29)}v`} perRow={6} onPress={onPress} onHold={onHold} />
    </Screen>,
  );
});

test("rolling over three seats presses each once", async () => {
  await land(25);
  await land(28);
  await lift(25);
  await land(26);
  await lift(28);
  await lift(26);
  await wait(1000);
  expect([onPress.mock.calls, onHold.mock.calls]).toEqual([[[25], [28], [26]], []]);
});

test("of fingers that land together, one holds, one taps and one rests on a vacant seat", async () => {
  await land(30, 1, 2);
  await lift(2);
  await wait(400);
  await lift(1);
  await lift(30);
  expect([onPress.mock.calls, onHold.mock.calls]).toEqual([[[2]], [[1]]]);
});

test("a finger that scrolls marks nothing, and the scrolled grid is hit where it now is", async () => {
  await land(20);
  if (Platform.OS === "android") {
    // Android's scroll view cancels the touch as soon as it takes it.
    await lift(20, "onResponderTerminate");
  } else {
    down.get(20).pageY -= 120;
    await send(["onResponderMove"], [down.get(20)]);
    await wait(400);
    await lift(20);
  }
  await wait(400);
  scrolledBy = 120;
  await land(27);
  await lift(27);
  expect([onPress.mock.calls, onHold.mock.calls]).toEqual([[[27]], []]);
});
