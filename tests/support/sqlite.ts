import initSqlJs from "sql.js";

const engine = initSqlJs();

/** Real SQLite, behind the part of expo-sqlite's interface that the app calls. */
export async function openTestSqlite(bytes) {
  const raw = new (await engine).Database(bytes);
  const executed = [];
  return {
    raw,
    executed,
    execAsync: async (sql) => void raw.exec(sql),
    async getFirstAsync(sql) {
      const [{ columns, values }] = raw.exec(sql);
      return Object.fromEntries(columns.map((name, index) => [name, values[0][index]]));
    },
    async prepareAsync(sql) {
      const statement = raw.prepare(sql);
      return {
        async executeForRawResultAsync(params) {
          const rows = [];
          executed.push(sql);
          statement.bind(params);
          while (statement.step()) rows.push(statement.get());
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => void statement.free(),
      };
    },
  };
}
