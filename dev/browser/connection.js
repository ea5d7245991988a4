import { wrap } from "comlink";

const databaseWorker = wrap(
  new Worker("/workers/database.js", { type: "module" }),
);

/** Returns the subset of expo-sqlite's interface that the app calls. */
export async function openConnection() {
  await databaseWorker.openDatabase();
  return {
    execAsync: (script) => databaseWorker.executeSql(script),
    runAsync: (statement, values) =>
      databaseWorker.executeSql(statement, values),
    getAllAsync: (statement, values) =>
      databaseWorker.executeSql(statement, values),
  };
}

/** Overwrites the stored database with the SQLite file at `url`. */
export function replaceDatabase(url) {
  return databaseWorker.replaceDatabase(url);
}
