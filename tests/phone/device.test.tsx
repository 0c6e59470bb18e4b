import { OverlayHost } from "@desktally/ui/overlays/OverlayHost";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { act, fireEventAsync, renderHook, screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { addNetworkStateListener } from "expo-network";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { Linking, NativeModules, Platform } from "react-native";
import { phone } from "../../src/device/phone";
import { onWake } from "../../src/state/wake";

jest.mock("expo-secure-store", () => ({
  ...jest.createMockFromModule("expo-secure-store"),
  AFTER_FIRST_UNLOCK: "anyDevice",
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDevice",
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const lateOn = (day) => new Date(2025, 2, day, 23, 30).getTime();

if (Platform.OS === "android") {
  test("the date picker is the system's dialog", async () => {
    const { open } = NativeModules.RNCDatePicker;
    open.mockResolvedValueOnce({ action: "dateSetAction", timestamp: lateOn(9) });
    expect(await phone.pickDay("Date", "2025-03-04", { coverScreen() {} })).toBe("2025-03-09");
    expect(open.mock.lastCall[0].value).toBe(new Date(2025, 2, 4, 12).getTime());
    open.mockResolvedValueOnce({ action: "dismissedAction" });
    expect(await phone.pickDay("Date", "2025-03-04", { coverScreen() {} })).toBeUndefined();
  });
} else {
  test("the date picker is inline in a sheet, and a re-render keeps its choice", async () => {
    const { result, rerender } = renderHook(useOverlays, { wrapper: OverlayHost });
    let picked;
    await act(async () => void (picked = phone.pickDay("Date", "2025-03-04", result.current)));
    const calendar = () => screen.UNSAFE_getByProps({ displayIOS: "inline" }).props;
    act(() => calendar().onChange({ nativeEvent: { timestamp: lateOn(9) } }));
    rerender();
    expect(calendar().date).toBe(lateOn(9));
    await fireEventAsync.press(screen.getByRole("button", { name: "Done" }));
    expect(await picked).toBe("2025-03-09");
  });
}

test("an export keeps its BOM, replaces the last one, and is shared as CSV", async () => {
  phone.writeCsv("earlier.csv", "old");
  const uri = phone.writeCsv("7B.csv", "\ufeff國");
  expect(new Directory(Paths.cache, "exports").list().map(({ name }) => name)).toEqual(["7B.csv"]);
  expect([...(await new File(uri).bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xe5, 0x9c, 0x8b]);
  await phone.shareCsv(uri);
  expect(shareAsync.mock.lastCall).toMatchObject([
    uri,
    { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  ]);
});

test("the token goes to the secure store, whose errors are not taken for an absent token", async () => {
  await phone.secrets.set("syncToken", "KEY");
  expect(setItemAsync.mock.lastCall.slice(0, 2)).toEqual(["syncToken", "KEY"]);
  getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt"));
  await expect(phone.secrets.get("syncToken")).rejects.toThrow("Could not decrypt");
  await phone.secrets.remove("syncToken");
  expect(deleteItemAsync.mock.lastCall[0]).toBe("syncToken");
});

test("the app wakes when a network comes back, not on every report of one", () => {
  const wake = jest.fn();
  onWake(wake);
  const [report] = addNetworkStateListener.mock.lastCall;
  for (const isConnected of [false, true, true, true, false, true])
    report({ type: "WIFI", isConnected });
  expect(wake).toHaveBeenCalledTimes(2);
});

test("the system settings open", () => {
  phone.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("only the recovery key may go to another iPhone in a backup", async () => {
  for (const [name, keychainAccessible] of [
    ["syncToken", "anyDevice"],
    ["relayToken", "thisDevice"],
  ]) {
    await phone.secrets.set(name, "KEY");
    expect(setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible });
  }
});

test("the screen reader's escape gesture backs out of a question", async () => {
  const { result } = renderHook(useOverlays, { wrapper: OverlayHost });
  let answer;
  await act(
    async () => void (answer = result.current.ask({ title: "Delete?", answers: ["Delete"] })),
  );
  await fireEventAsync(screen.getByText("Delete?"), "accessibilityEscape");
  expect(await answer).toBeUndefined();
});
