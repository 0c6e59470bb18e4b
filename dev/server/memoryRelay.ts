import type { Bus, Failure, RelayStore, Room } from "@desktally/api/store";
import { EventEmitter } from "node:events";

export function memoryRelay(): RelayStore & Bus {
  let rooms: Room[] = [];
  let failures: Failure[] = [];
  const issuedUntil = new Map<string, number>();
  const bus = new EventEmitter();
  return {
    async addRoom(room) {
      const taken = rooms.some(
        ({ id, code, accountId }) =>
          id === room.id || code === room.code || accountId === room.accountId,
      );
      if (!taken) rooms.push(room);
      return !taken;
    },
    findRoom: async (key, value) => rooms.find((room) => room[key] === value),
    newestRoom: async () => rooms.at(-1),
    async removeRoom(id) {
      rooms = rooms.filter((room) => room.id !== id);
    },
    async addIssuedCode(code, expiresAt) {
      issuedUntil.set(code, expiresAt);
    },
    wasIssued: async (code, now) => (issuedUntil.get(code) ?? 0) > now,
    async addFailure(failure) {
      failures.push(failure);
    },
    failuresOf: async (device, address, now) =>
      failures.filter(
        (row) => (row.device === device || row.address === address) && row.expiresAt > now,
      ),
    async removeExpired(now) {
      rooms = rooms.filter(({ expiresAt }) => expiresAt > now);
      failures = failures.filter(({ expiresAt }) => expiresAt > now);
    },
    publish: async (delivery) => void bus.emit("delivery", delivery),
    async subscribe(deliver) {
      bus.on("delivery", deliver);
      return async () => void bus.off("delivery", deliver);
    },
  };
}
