import { Platform, type View } from "react-native";
import type { Spot } from "./fingers";

/** In the coordinates of a touch's `pageX` and `pageY`. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

const NOWHERE = { left: 0, top: 0, width: 0, height: 0 };

export const boxOf = (view: View | null) =>
  new Promise<Box>((resolve) => {
    if (!view) resolve(NOWHERE);
    // A browser's `measure` answers in a later task, by when a press on Save may have come first.
    else if (Platform.OS === "web") resolve(view.getBoundingClientRect());
    else view.measure((_x, _y, width, height, left, top) => resolve({ left, top, width, height }));
  });

export const isInside = ({ left, top, width, height }: Box, { pageX, pageY }: Spot) =>
  pageX >= left && pageX < left + width && pageY >= top && pageY < top + height;
