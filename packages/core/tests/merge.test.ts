import { firstVersion } from "../src/sync/lineage";
import { merge } from "../src/sync/merge";

const NOW = 100;
const version = (kind, content, at, lineage) => ({
  kind,
  id: kind,
  content,
  ...firstVersion(at),
  ...lineage,
});
const record = (seats, at, lineage) => version("record", seats && { seats }, at, lineage);
const CLASS = { name: "7B", order: 0, archived: false, studentCount: 30, vacantSeats: [] };
const FIRST_EDITS = { name: 1, order: 1, archived: 1, roster: 1 };
/** The class of time 1, with one field edited. */
const edited = (field, values, at) =>
  version("class", { ...CLASS, ...values }, at, {
    seen: [1],
    editedAt: { ...FIRST_EDITS, [field]: at },
  });
const original = version("class", CLASS, 1);
const deletion = (...seen) => version("class", null, 9, { seen });

// prettier-ignore
test.each([
  // case, stored, pushed, kept, conflict, what the server then holds
  ["repeated push", record("s", 5), record("s", 5), "device", false, undefined],
  ["repeated push that had won", { ...record("s", 5), beaten: record("n", 4) }, record("s", 5), "device", true, undefined],
  ["outdated copy", record("s", 5, { seen: [2] }), record("n", 2), "server", false, undefined],
  ["outdated copy that had lost", record("s", 5, { outranked: [2] }), record("n", 2), "server", true, undefined],
  ["outdated copy of a deleted record", record(null, 5, { seen: [2] }), record("n", 2), "server", false, undefined],
  ["parent deletion, all seen", original, deletion(1, 3), "device", false, { content: null }],
  ["parent deletion, only a reorder unseen", edited("order", { order: 2 }, 4), deletion(1, 3), "device", false, { content: null }],
  ["parent deletion, a record unseen", original, deletion(1), "server", true, { content: CLASS, editedAt: { deleted: NOW } }],
  ["parent deletion, a rename unseen", edited("name", { name: "7C" }, 4), deletion(1, 3), "server", true, { content: { name: "7C" } }],
  ["deleted parent, edited unawares", deletion(1), edited("name", { name: "7C" }, 20), "server", false, undefined],
  ["deleted parent, brought back", deletion(1), version("class", CLASS, 20, { seen: [9] }), "device", false, { content: CLASS }],
  ["ordinary edit", record("n", 2), record("s", 5, { baseUpdatedAt: 2 }), "device", false, { updatedAt: 5, seen: [2] }],
  ["ordinary edit after a clock was set back", record("n", 8), record("s", 5, { seen: [8] }), "device", false, { updatedAt: 5 }],
  ["ordinary deletion", record("n", 2), record(null, 5, { seen: [2] }), "device", false, { content: null }],
  ["edits to different fields", edited("roster", { studentCount: 31 }, 4), edited("name", { name: "7C" }, 5), "server", false, { content: { name: "7C", studentCount: 31 } }],
  ["edits to one field", edited("roster", { vacantSeats: [30] }, 4), edited("roster", { studentCount: 20 }, 5), "device", true, { content: { studentCount: 20, vacantSeats: [] }, outranked: [4] }],
  ["same marks on both sides", record("s", 4), record("s", 5), "device", false, { seen: [4] }],
  ["deletion of an unseen save", record("s", 4), record(null, 5, { seen: [2] }), "server", true, undefined],
  ["save that a deletion had not seen", record(null, 5, { seen: [2] }), record("s", 4), "device", true, { content: { seats: "s" } }],
  ["newer save", record("n", 4), record("s", 5), "device", true, { content: { seats: "s" }, outranked: [4] }],
  ["older save", record("n", 5), record("s", 4), "server", true, undefined],
  ["save at the very same time", record("n", 5), record("s", 5), "server", true, undefined],
])("%s", (_, stored, pushed, kept, conflict, next) => {
  const verdict = merge(stored, pushed, [record("s", 3)], NOW);
  expect({ next: undefined, ...verdict }).toMatchObject({ kept, conflict, next });
});
