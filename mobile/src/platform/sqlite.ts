import { openDatabaseAsync, type SQLiteBindValue, type SQLiteStatement } from 'expo-sqlite';
import type { Connection } from '#/db/book';

const KEPT_STATEMENTS = 100;

export async function connect(name: string): Promise<Connection> {
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  // An iPhone's ordinary sync stops at the drive's cache, which a dead battery loses. Others ignore this.
  await database.execAsync('PRAGMA fullfsync = ON');
  // Preparing and finalizing are each a trip to SQLite's thread, so recent statements are kept, oldest first.
  const kept = new Map<string, SQLiteStatement>();
  // Finalizing a failed statement repeats its error, without the cause.
  const release = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => undefined);

  async function keep(sql: string, statement: SQLiteStatement) {
    kept.set(sql, statement);
    const [oldest] = kept;
    if (oldest && kept.size > KEPT_STATEMENTS) {
      kept.delete(oldest[0]);
      await release(oldest[1]);
    }
  }

  return {
    async values(sql, params = []) {
      const statement = kept.get(sql) ?? (await database.prepareAsync(sql));
      kept.delete(sql);
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
        const rows = await result.getAllAsync();
        await keep(sql, statement);
        return rows;
      } catch (error) {
        await release(statement);
        throw error;
      }
    },
    exec: (sql) => database.execAsync(sql),
    another: () => connect(name),
    async close() {
      await Promise.all([...kept.values()].map(release));
      await database.closeAsync();
    },
  };
}
