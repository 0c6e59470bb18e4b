/** A new version's time: now, but always after the version that it replaces. */
export const stampAfter = (now: number, replaced: number | null) =>
  Math.max(now, (replaced ?? 0) + 1);
