import type {
  GestureResponderEvent,
  GestureResponderHandlers,
  NativeTouchEvent,
} from "react-native";

const HOLD_MS = 350;
/** A finger that strays further than this is scrolling. */
const TAP_SLOP = 14;

export interface FingerTarget {
  /** Null if no seat that can be pressed is there. */
  findSeat(x: number, y: number): Promise<number | null>;
  onPress(seat: number): void;
  /** Without this, a long press is a press. */
  onHold?(seat: number): void;
  /** The seats that have a finger on them. */
  onPressedChange(seats: number[]): void;
}

interface Finger {
  x: number;
  y: number;
  found: Promise<number | null>;
  seat: number | null;
  holdTimer?: ReturnType<typeof setTimeout>;
  /** It has held, scrolled or been cancelled, so lifting it does nothing. */
  spent: boolean;
}

/**
 * Follows each finger on the grid by its identifier and position. React Native has one responder,
 * and Android gives every finger the first one's target, so a seat cannot answer for itself.
 */
export function followFingers(target: () => FingerTarget): GestureResponderHandlers {
  const down = new Map<NativeTouchEvent["identifier"], Finger>();
  let justLifted: Finger[] = [];

  const showPressed = () =>
    target().onPressedChange([...down.values()].flatMap(({ seat }) => seat ?? []));

  async function act(finger: Finger, action: "onPress" | "onHold") {
    const seat = await finger.found;
    if (finger.spent || seat === null) return;
    finger.spent = true;
    target()[action]?.(seat);
  }

  function forget(identifier: NativeTouchEvent["identifier"]) {
    clearTimeout(down.get(identifier)?.holdTimer);
    down.delete(identifier);
    showPressed();
  }

  async function land({ identifier, pageX: x, pageY: y }: NativeTouchEvent) {
    // iOS repeats the event for each view that one of its fingers landed on.
    if (down.has(identifier)) return;
    const finger: Finger = { x, y, found: target().findSeat(x, y), seat: null, spent: false };
    if (target().onHold) finger.holdTimer = setTimeout(() => act(finger, "onHold"), HOLD_MS);
    down.set(identifier, finger);
    finger.seat = await finger.found;
    showPressed();
  }

  function move({ identifier, pageX, pageY }: NativeTouchEvent) {
    const finger = down.get(identifier);
    if (finger && Math.hypot(pageX - finger.x, pageY - finger.y) > TAP_SLOP) forget(identifier);
  }

  function lift({ nativeEvent }: GestureResponderEvent) {
    justLifted = [];
    for (const touch of nativeEvent.changedTouches) {
      move(touch);
      const finger = down.get(touch.identifier);
      if (!finger) continue;
      justLifted.push(finger);
      void act(finger, "onPress");
      forget(touch.identifier);
    }
  }

  function forgetAll() {
    for (const identifier of down.keys()) forget(identifier);
  }

  return {
    onStartShouldSetResponder: () => true,
    // Scrolling is native and goes on regardless, and one finger's drift must not end another's tap.
    onResponderTerminationRequest: () => false,
    onResponderStart: ({ nativeEvent }) => nativeEvent.changedTouches.forEach(land),
    onResponderMove: ({ nativeEvent }) => nativeEvent.changedTouches.forEach(move),
    onResponderEnd: lift,
    onResponderRelease: forgetAll,
    // A cancelled touch is first reported as lifted. This follows at once, before `act` goes on.
    onResponderTerminate() {
      for (const finger of justLifted) finger.spent = true;
      forgetAll();
    },
  };
}
