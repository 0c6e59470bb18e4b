import type { JoinRequest } from "@desktally/core/pairing/host";
import { isolate } from "@desktally/core/phrases";
import type { HelperSession } from "../types/session";

export const UNSTORED_COUNT =
  "The helper’s count has come, but this device has no room to store it. Free some space and keep DeskTally open.";

export const describeEnding = ({ state }: HelperSession) =>
  `${state === "expired" ? "expired" : "was cancelled"} before a count arrived`;

export const describeAbsence = ({ deviceName, presence }: JoinRequest) =>
  `${isolate(deviceName)} has ${presence === "left" ? "left" : "disconnected"}`;
