import { newId } from "@desktally/core/entities";
import type { Seats } from "@desktally/core/seats";
import type { Device } from "../types/device";

/** The marks of the one count in progress. They name no class or subject. */
export interface KeptMarks {
  sessionId: string;
  seats: Seats;
  expiresAt: number;
}

/** All that the helper app stores. */
export const openStorage = (storage: Device["storage"]) => ({
  async deviceId() {
    const id = (await storage.getItem("deviceId")) ?? newId();
    await storage.setItem("deviceId", id);
    return id;
  },
  loadMarks: async (): Promise<KeptMarks | null> =>
    JSON.parse((await storage.getItem("marks")) ?? "null"),
  storeMarks: (marks: KeptMarks | null) => storage.setItem("marks", JSON.stringify(marks)),
});
