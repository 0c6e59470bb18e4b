import { act, fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { selectionAsync } from "expo-haptics";
import { openDatabaseAsync } from "expo-sqlite";
import { BackHandler, Platform } from "react-native";
import "../../index";
import { Text } from "../../packages/ui/src/display/Text";
import { openDatabase } from "../../src/db/database";
import { listRecords } from "../../src/db/records";
import { seedClass } from "../support/classes";
import { button, tap } from "../support/native";
import { openTestSqlite } from "../support/sqlite";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock("../../packages/ui/src/display/Text", () => ({
  Text: jest.fn(jest.requireActual("../../packages/ui/src/display/Text").Text),
}));

const [[Root]] = registerRootComponent.mock.calls;
const backListeners = jest.spyOn(BackHandler, "addEventListener");
let database;

beforeEach(async () => {
  const sqlite = await openTestSqlite();
  openDatabaseAsync.mockResolvedValue(sqlite);
  database = await openDatabase(sqlite);
  await database.write((db) => seedClass(db));
  await renderAsync(<Root />);
  await tap("Check 7B Math");
});

test("the real entry saves a check", async () => {
  await tap("Seat 2, not submitted");
  await tap("Save");
  await button("Check 7B Math 1/4");
  expect(await database.read((db) => listRecords(db, {}))).toMatchObject([{ seats: "nsnn" }]);
});

test("a tap ticks, and renders no other seat", async () => {
  await button("Seat 2, not submitted");
  Text.mockClear();
  selectionAsync.mockClear();
  await tap("Seat 2, not submitted");
  const seatNumbers = Text.mock.calls.map(([props]) => props.children).filter(Number.isInteger);
  expect(seatNumbers).toEqual([2]);
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test("a screen reader can step a seat back", async () => {
  const seat = await button("Seat 1, not submitted");
  expect(seat.props.accessibilityActions).toEqual([{ name: "previous", label: "Previous status" }]);
  await fireEventAsync(seat, "accessibilityAction", { nativeEvent: { actionName: "previous" } });
  expect(await button("Seat 1, excused")).toBeOnTheScreen();
});

test("the swipe on iOS and the back button on Android ask about unsaved marks", async () => {
  await tap("Seat 1, not submitted");
  if (Platform.OS === "ios") {
    const [guarded] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    act(() => guarded.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
  } else {
    act(() => void backListeners.mock.lastCall[1]());
  }
  await tap("Keep editing");
  expect(await button("Seat 1, submitted")).toBeOnTheScreen();
});

test("a crash in a screen shows a way back, with the marks intact", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  const real = Text.getMockImplementation();
  Text.mockImplementation((props) => {
    if (props.tone === "onSubmittedSeat") throw new Error("A fault in rendering");
    return real(props);
  });
  await tap("Seat 3, not submitted");
  Text.mockImplementation(real);
  await tap("Back to the start");
  await tap(/Unfinished check/);
  expect(await button("Seat 3, submitted")).toBeOnTheScreen();
  logged.mockRestore();
});
