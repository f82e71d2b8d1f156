import { createStatementCache } from "./statementCache";

function createCache(capacity: number) {
  const finalizedSql: string[] = [];
  const prepareStatement = jest.fn(async (sql: string) => ({
    finalizeAsync: async () => void finalizedSql.push(sql),
  }));
  const cache = createStatementCache(prepareStatement, capacity);
  const runSql = (sql: string) => cache.runStatement(sql, async (statement) => statement);
  return { ...cache, runSql, prepareStatement, finalizedSql };
}

test("a repeated statement is prepared once", async () => {
  const { runSql, prepareStatement } = createCache(2);

  for (const sql of ["begin", "commit", "begin"]) await runSql(sql);

  expect(prepareStatement.mock.calls).toEqual([["begin"], ["commit"]]);
});

test("beyond the capacity, the least recently used statement is finalized", async () => {
  const { runSql, finalizedSql } = createCache(2);

  for (const sql of ["begin", "commit", "begin", "rollback"]) await runSql(sql);

  expect(finalizedSql).toEqual(["commit"]);
});

test("concurrent callers do not share a statement's cursor", async () => {
  const { runSql } = createCache(2);
  await runSql("select 1");

  const [first, second] = await Promise.all([runSql("select 1"), runSql("select 1")]);

  expect(first).not.toBe(second);
});

test("a statement that fails is finalized", async () => {
  const { runStatement, finalizedSql } = createCache(2);

  const result = runStatement("commit", () => Promise.reject(new Error("disk is full")));

  await expect(result).rejects.toThrow("disk is full");
  expect(finalizedSql).toEqual(["commit"]);
});

test("finalizeStatements leaves none prepared", async () => {
  const { runSql, finalizeStatements, finalizedSql } = createCache(2);
  for (const sql of ["begin", "commit"]) await runSql(sql);

  await finalizeStatements();

  expect(finalizedSql).toEqual(["begin", "commit"]);
});
