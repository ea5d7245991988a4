import { expose } from "/vendor/comlink.mjs";
import initializeSqlite from "/vendor/sqlite3.mjs";
import { selectRows } from "./selectRows.js";

const DATABASE_PATH = "/tansu.db";
const LOCK_TIMEOUT_MS = 5000;

let pool;
let database;

/** The file pool is exclusive, and a reloaded page's worker exits late. */
function acquirePoolLock() {
  return new Promise((resolve, reject) => {
    const holdLock = () => new Promise(() => resolve());
    const options = { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) };
    navigator.locks.request(DATABASE_PATH, options, holdLock).catch(reject);
  });
}

async function openDatabase() {
  if (database) return;
  const [sqlite] = await Promise.all([initializeSqlite(), acquirePoolLock()]);
  pool = await sqlite.installOpfsSAHPoolVfs({});
  database = new pool.OpfsSAHPoolDb(DATABASE_PATH);
  // Without shared memory, WAL mode requires exclusive locking.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
}

function executeSql(sql, values) {
  return selectRows(database, sql, values);
}

async function replaceDatabase(url) {
  database.close();
  database = null;
  const reader = (await fetch(url)).body.getReader();
  await pool.importDb(DATABASE_PATH, async () => (await reader.read()).value);
}

expose({ openDatabase, executeSql, replaceDatabase });
