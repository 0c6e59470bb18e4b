/** Stands for all of an account's versions, tombstones included. */
export interface Totals {
  count: number;
  /** The sum of every version's `checksumOf`. */
  checksum: number;
}

const PRIME = 2_147_483_647n;

/** Squared, so that one version being earlier and another later do not cancel out. Both databases repeat this in SQL. */
export const checksumOf = (updatedAt: number) => Number(BigInt(updatedAt) ** 2n % PRIME);
