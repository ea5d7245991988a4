import pLimit from "p-limit";
import { classifyFailure, ERROR_CODE } from "./errors";

function createSession(connection) {
  const readRows = ({ sql, values }) => connection.getAllAsync(sql, values);
  return {
    readRows,
    readRow: async (statement) => (await readRows(statement))[0] ?? null,
    runStatement: ({ sql, values }) => connection.runAsync(sql, values),
    runScript: (script) => connection.execAsync(script),
  };
}

/**
 * Serializes access to one expo-sqlite `connection`, so that no statement can
 * run inside another caller's transaction. Listeners fire after each commit.
 */
export function createDatabase(connection, files) {
  const session = createSession(connection);
  const runExclusive = pLimit(1);
  const listeners = new Set();

  async function commitTask(task) {
    await session.runScript("BEGIN IMMEDIATE");
    try {
      const result = await task(session);
      await session.runScript("COMMIT");
      return result;
    } catch (error) {
      // After SQLITE_FULL the transaction may already be rolled back.
      await session.runScript("ROLLBACK").catch(() => {});
      throw error;
    }
  }

  async function runTransaction(task) {
    const result = await classifyFailure(
      files,
      ERROR_CODE.DATABASE_FAILED,
      () => runExclusive(commitTask, task),
    );
    listeners.forEach((listener) => listener());
    return result;
  }

  return {
    readRows: (statement) => runExclusive(session.readRows, statement),
    readRow: (statement) => runExclusive(session.readRow, statement),
    /** Runs several reads with no write between them. */
    readSnapshot: (task) => runExclusive(task, session),
    runStatement: (statement) =>
      runTransaction((transaction) => transaction.runStatement(statement)),
    runTransaction,
    addChangeListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
