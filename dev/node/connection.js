import { selectRows } from "../public/workers/selectRows";

// Node's own loader, because Jest's cannot load this ES module.
const loadModule = process
  .getBuiltinModule("node:module")
  .createRequire(__filename);

let sqlitePromise;

/** Opens an in-memory database with the expo-sqlite methods that the app calls. */
export async function openMemoryConnection(databaseBytes) {
  sqlitePromise ??= loadModule("@sqlite.org/sqlite-wasm").default();
  const { capi, config, oo1, wasm } = await sqlitePromise;
  // The library logs each failed statement in addition to throwing.
  config.warn = () => {};
  const database = new oo1.DB();
  if (databaseBytes) {
    const { length } = databaseBytes;
    const flags =
      capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.alloc(length);
    wasm.heap8u().set(databaseBytes, pointer);
    database.checkRc(
      capi.sqlite3_deserialize(
        database,
        "main",
        pointer,
        length,
        length,
        flags,
      ),
    );
  }
  const executeSql = async (sql, values) => selectRows(database, sql, values);
  return {
    execAsync: executeSql,
    runAsync: executeSql,
    getAllAsync: executeSql,
    serializeAsync: async () => capi.sqlite3_js_db_export(database),
    closeAsync: async () => database.close(),
  };
}
