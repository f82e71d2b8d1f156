interface Statement {
  finalizeAsync: () => Promise<void>;
}

export interface StatementCache<Prepared> {
  /** Calls `operation` with the statement for `sql`, which no other caller holds meanwhile. */
  runStatement: <Result>(
    sql: string,
    operation: (statement: Prepared) => Promise<Result>,
  ) => Promise<Result>;
  finalizeStatements: () => Promise<void>;
}

/**
 * Keeps the `capacity` most recently used statements prepared. Preparing and finalizing are each a
 * call to another thread, which waits whenever JavaScript is rendering.
 */
export function createStatementCache<Prepared extends Statement>(
  prepareStatement: (sql: string) => Promise<Prepared>,
  capacity: number,
): StatementCache<Prepared> {
  /** Least recently used first. */
  const idleEntries: { sql: string; statement: Prepared }[] = [];

  async function finalizeOldest(count: number): Promise<void> {
    for (const { statement } of idleEntries.splice(0, count)) await statement.finalizeAsync();
  }

  return {
    runStatement: async (sql, operation) => {
      const index = idleEntries.findIndex((entry) => entry.sql === sql);
      const [entry] = index < 0 ? [] : idleEntries.splice(index, 1);
      const statement = entry?.statement ?? (await prepareStatement(sql));
      const result = await operation(statement).catch(async (error: unknown) => {
        await statement.finalizeAsync();
        throw error;
      });
      idleEntries.push({ sql, statement });
      await finalizeOldest(idleEntries.length - capacity);
      return result;
    },
    finalizeStatements: () => finalizeOldest(idleEntries.length),
  };
}
