import { act, renderAsync, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { CameraView, useCameraPermissions } from "expo-camera";
import { Storage } from "expo-sqlite/kv-store";
import { tap } from "../support/native";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes) => jest.requireActual("node:crypto").randomFillSync(bytes),
}));
jest.mock("expo-camera", () => ({ CameraView: () => null, useCameraPermissions: jest.fn() }));
jest.mock("expo-device", () => ({ deviceName: null, modelName: "Pixel 8" }));
jest.mock("expo-sqlite/kv-store", () => ({
  Storage: { getItem: async () => null, setItem: jest.fn(async () => {}) },
}));

// As on a phone, the entry starts with no Web Crypto.
delete globalThis.crypto;
const cryptoAtStart = globalThis.crypto;
process.env.EXPO_PUBLIC_API_URL = "https://tally.example";
jest.requireActual("../../helper/index");
const { createHost } = jest.requireActual("@desktally/core/pairing/host");
const { invitationText, newCode } = jest.requireActual("@desktally/core/pairing/invitation");
const { newId } = jest.requireActual("@desktally/core/entities");

const [[Root]] = registerRootComponent.mock.calls;

/** Takes the place of the socket, and passes its data frames to the teacher's real machine. */
function teacherBehindSocket() {
  const sessionId = newId();
  const teacher = { entries: [], keep: jest.fn(async () => {}) };
  const socket = { readyState: 1, close() {} };
  const tell = (frame) => socket.onmessage({ data: JSON.stringify(frame) });
  const host = createHost({
    ...{ sessionId, answered: 0, submitted: null, keep: teacher.keep },
    grant: {
      className: "七B",
      subject: "Math",
      date: "2025-03-04",
      studentCount: 3,
      vacantSeats: [2],
    },
    send: (_, data) => tell({ type: "data", data }),
    onChange: ({ requests }) => requests[0] && host.approve(requests[0].id),
  });
  socket.send = (text) => {
    const { type, data } = JSON.parse(text);
    if (type === "enter") tell({ type: "ready", sessionId, msLeft: 600_000 });
    if (type === "data") host.receive("peer", data);
  };
  function WebSocket(url) {
    teacher.entries.push(url);
    Promise.resolve().then(() => socket.onopen());
    return socket;
  }
  globalThis.WebSocket = Object.assign(WebSocket, { OPEN: 1 });
  return { ...teacher, qr: invitationText({ sessionId, code: newCode(), teacherKey: host.key }) };
}

test("the real entry scans, pairs and submits, with no Web Crypto at the start", async () => {
  expect(cryptoAtStart).toBeUndefined();
  const teacher = teacherBehindSocket();
  useCameraPermissions.mockReturnValue([
    { status: "undetermined" },
    async () => ({ granted: true }),
  ]);
  await renderAsync(<Root />);
  await tap("Scan QR code");
  const { onBarcodeScanned } = screen.UNSAFE_getByType(CameraView).props;

  await act(async () => onBarcodeScanned({ data: "https://example.org/menu" }));
  expect(screen.getByText(/not a DeskTally code/)).toBeOnTheScreen();
  await act(async () => [1, 2, 3].forEach(() => onBarcodeScanned({ data: teacher.qr })));
  for (const name of ["Seat 3, not submitted", "Submit", "Submit count"]) await tap(name);

  expect(await screen.findByText("Submitted")).toBeOnTheScreen();
  expect(teacher.entries).toEqual(["wss://tally.example/relay"]);
  expect(teacher.keep.mock.calls).toEqual([["nvs", "Pixel 8"]]);
  expect(Storage.setItem.mock.lastCall).toEqual(["marks", "null"]);
});

test.each(["undetermined", "denied"])(
  "a camera that was %s and is denied leaves code entry only",
  async (status) => {
    useCameraPermissions.mockReturnValue([{ status }, async () => ({ granted: false })]);
    await renderAsync(<Root />);
    if (status === "undetermined") await tap("Scan QR code");
    expect(screen.queryByText("Scan QR code")).toBeNull();
    expect(screen.getByLabelText("Pairing code")).toBeOnTheScreen();
  },
);
