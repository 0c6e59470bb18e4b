import { newId } from "@desktally/core/entities";
import type { Seats } from "@desktally/core/seats";
import type { Device } from "../types/device";

/** The marks of a count in progress. They name no class or subject. */
export interface KeptMarks {
  sessionId: string;
  code?: string;
  seats: Seats;
  expiresAt: number;
  /** They were submitted, and no answer has come. */
  sent?: boolean;
}

/** All that the helper app stores. */
export const openStorage = (storage: Device["storage"]) => ({
  async deviceId() {
    const id = (await storage.getItem("deviceId")) ?? newId();
    await storage.setItem("deviceId", id);
    return id;
  },

  /** 1.0.0 stored one count, and not a list. */
  loadMarks: async (): Promise<KeptMarks[]> =>
    [JSON.parse((await storage.getItem("marks")) ?? "null") ?? []].flat(),

  storeMarks: (marks: KeptMarks[]) =>
    storage.setItem("marks", JSON.stringify(marks.length > 0 ? marks : null)),
});
