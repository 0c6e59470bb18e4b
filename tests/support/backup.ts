import { digestOf } from "@desktally/core/digest";

/** Dumps one account of a test server, and resolves to the way to restore that dump. */
export async function dumpAccount({ store }, token) {
  const id = await store.accountFor(digestOf(token));
  const { changes, totals } = await store.readPage(id, { since: 0, limit: 100_000 });
  return async function restore() {
    await store.eraseAccount(id);
    await store.addAccount(id, digestOf(token));
    if (changes.length > 0)
      await store.lockAccount(id, (account) => account.write(changes, [], totals));
  };
}
