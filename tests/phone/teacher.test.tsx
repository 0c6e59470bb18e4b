import { act, fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { selectionAsync } from "expo-haptics";
import { openDatabaseAsync } from "expo-sqlite";
import { BackHandler, Platform, View } from "react-native";
import "../../index";

import { openDatabase } from "../../src/db/database";
import { listRecords } from "../../src/db/records";
import { seedClass } from "../support/classes";
import { button, tap } from "../support/native";
import { openTestSqlite } from "../support/sqlite";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn(async () => {}) }));

const [[Root]] = registerRootComponent.mock.calls;
const backListeners = jest.spyOn(BackHandler, "addEventListener");
let database;

function onEachView(see) {
  const { render } = View.prototype;
  return jest.spyOn(View.prototype, "render").mockImplementation(function () {
    see(this.props);
    return render.call(this);
  });
}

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
  const rendered = [];
  const watching = onEachView((props) => rendered.push(props["aria-label"]));
  selectionAsync.mockClear();
  await tap("Seat 2, not submitted");
  watching.mockRestore();
  expect(rendered.filter((label) => label?.startsWith("Seat"))).toEqual(["Seat 2, submitted"]);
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
  const failing = onEachView((props) => {
    if (props["aria-label"] === "Seat 3, submitted") throw new Error("A fault in rendering");
  });
  await tap("Seat 3, not submitted");
  failing.mockRestore();
  await tap("Back to the start");
  await tap(/Unfinished check/);
  expect(await button("Seat 3, submitted")).toBeOnTheScreen();
  logged.mockRestore();
});
