import type {
  GestureResponderEvent,
  GestureResponderHandlers,
  NativeTouchEvent,
} from "react-native";

const HOLD_MS = 350;
/** A finger that strays further than this is scrolling. */
const TAP_SLOP = 14;

export interface Spot {
  pageX: number;
  pageY: number;
}

/** What a finger has landed on. */
export interface Hit {
  press(): void;
  /** Without this, a long press is a press. */
  hold?(): void;
  setPressed?(pressed: boolean): void;
}

/** `isAlone` is true for the only finger down, which a button handles by itself. */
export type FindHit = (spot: Spot, isAlone: boolean) => Promise<Hit | null>;

interface Finger extends Spot {
  found: Promise<Hit | null>;
  holdTimer?: ReturnType<typeof setTimeout>;
  /** It has held or been cancelled, so lifting it does nothing. */
  spent: boolean;
}

/**
 * Follows each finger on a screen by its identifier and position. React Native has one responder,
 * and Android gives every finger the first one's target, so a control cannot answer for itself.
 */
export function followFingers(isCovered: (spot: Spot) => boolean) {
  const finders = new Set<FindHit>();
  const down = new Map<NativeTouchEvent["identifier"], Finger>();
  let justLifted: Finger[] = [];
  let first: { touch: NativeTouchEvent; landedAt: number } | null = null;
  let isHandingOver = false;

  async function findHit(spot: Spot, isAlone: boolean) {
    if (isCovered(spot)) return null;
    const hits = await Promise.all([...finders].map((find) => find(spot, isAlone)));
    return hits.find(Boolean) ?? null;
  }

  async function act(finger: Finger, action: "press" | "hold") {
    const run = (await finger.found)?.[action];
    if (finger.spent || !run) return;
    finger.spent = true;
    run();
  }

  async function showPressed(finger: Finger, pressed: boolean) {
    (await finger.found)?.setPressed?.(pressed);
  }

  function land({ identifier, pageX, pageY }: NativeTouchEvent, isAlone: boolean) {
    // An event is repeated for each of the fingers in it.
    if (down.has(identifier)) return;
    const finger: Finger = {
      pageX,
      pageY,
      found: findHit({ pageX, pageY }, isAlone),
      spent: false,
    };
    finger.holdTimer = setTimeout(() => act(finger, "hold"), HOLD_MS);
    down.set(identifier, finger);
    void showPressed(finger, true);
  }

  function forget(identifier: NativeTouchEvent["identifier"]) {
    const finger = down.get(identifier)!;
    clearTimeout(finger.holdTimer);
    down.delete(identifier);
    void showPressed(finger, false);
  }

  function move({ identifier, pageX, pageY }: NativeTouchEvent) {
    const finger = down.get(identifier);
    if (finger && Math.hypot(pageX - finger.pageX, pageY - finger.pageY) > TAP_SLOP)
      forget(identifier);
  }

  function lift({ nativeEvent }: GestureResponderEvent) {
    justLifted = [];
    for (const touch of nativeEvent.changedTouches) {
      move(touch);
      const finger = down.get(touch.identifier);
      if (!finger) continue;
      justLifted.push(finger);
      void act(finger, "press");
      forget(touch.identifier);
    }
  }

  function forgetAll() {
    for (const identifier of down.keys()) forget(identifier);
  }

  const following: GestureResponderHandlers = {
    // Scrolling is native and goes on regardless, and one finger's drift must not end another's tap.
    onResponderTerminationRequest: () => isHandingOver,
    onResponderStart({ nativeEvent: { changedTouches, touches } }) {
      isHandingOver = false;
      for (const touch of changedTouches) land(touch, touches.length === 1);
    },
    onResponderMove: ({ nativeEvent }) => nativeEvent.changedTouches.forEach(move),
    onResponderEnd: lift,
    onResponderRelease: forgetAll,
    // A cancelled touch is first reported as lifted. This follows at once, before `act` goes on.
    onResponderTerminate() {
      if (isHandingOver) return;
      for (const finger of justLifted) finger.spent = true;
      forgetAll();
    },
  };

  const screenHandlers: GestureResponderHandlers = {
    ...following,
    onStartShouldSetResponderCapture({ nativeEvent: { touches } }) {
      isHandingOver = touches.length > 1 && finders.size > 0;
      if (touches.length === 1) first = { touch: { ...touches[0]! }, landedAt: Date.now() };
      return isHandingOver;
    },
    onResponderGrant() {
      // One that has been down for longer is resting, or is the grid's already.
      if (first && Date.now() - first.landedAt < HOLD_MS) land(first.touch, false);
      first = null;
    },
  };

  return {
    finders,
    /** For the seat grid, which takes even a single finger. */
    gridHandlers: { ...following, onStartShouldSetResponder: () => true },
    /** For the whole screen, which takes over when a second finger lands. */
    screenHandlers,
  };
}

export type Fingers = ReturnType<typeof followFingers>;
