import pLimit from "p-limit";
import sql from "sql-template-tag";
import { createDatabase } from "./database";
import {
  classifyFailure,
  ERROR_CODE,
  LibraryError,
  logDeferredFailure,
} from "./errors";
import { deletePartialExports } from "./exporting/delivery";
import { createRecognitionQueue, requeueUnfinished } from "./recognition/queue";
import { createCaptureQueue } from "./saving/captureQueue";
import { flushPendingDeletions } from "./saving/deletions";
import { recoverPendingSaves } from "./saving/savePhoto";
import { MIGRATIONS } from "./schema";
import { purgeExpiredPhotos } from "./trash";

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = FAST;
  PRAGMA cache_size = -16000;
`;

async function openDatabase({ openConnection, files }) {
  await files.createDirectories();
  const connection = await openConnection();
  const database = createDatabase(connection, files);

  const { user_version: version } = await database.readRow(
    sql`PRAGMA user_version`,
  );
  if (version > MIGRATIONS.length) {
    throw new LibraryError(
      ERROR_CODE.DATABASE_TOO_NEW,
      `user_version is ${version}; the latest supported is ${MIGRATIONS.length}`,
    );
  }
  await connection.execAsync(CONNECTION_PRAGMAS);
  for (let index = version; index < MIGRATIONS.length; index++) {
    await database.runTransaction((transaction) =>
      transaction.runScript(
        `${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`,
      ),
    );
  }
  return database;
}

/**
 * Opens and migrates the database. The result holds the injected `services`
 * and is the first argument of the functions in this directory.
 */
export async function openLibrary(services) {
  const database = await classifyFailure(
    services.files,
    ERROR_CODE.DATABASE_FAILED,
    () => openDatabase(services),
  );
  // File tasks run one at a time: a decoded photo takes up to 100 MB, and a
  // journal must not be replayed while its operation is in progress.
  const library = { ...services, database, runFileTask: pLimit(1) };
  library.recognitionQueue = createRecognitionQueue(library);
  library.captureQueue = createCaptureQueue(library);
  return library;
}

/** Completes what the previous run left unfinished. Call once per launch. */
export async function runLaunchTasks(library) {
  const tasks = [
    () => library.runFileTask(library.files.deleteTemporaryFiles),
    () => requeueUnfinished(library),
    () => flushPendingDeletions(library),
    () => recoverPendingSaves(library),
    () => deletePartialExports(library),
  ];
  for (const runTask of tasks) await runTask().catch(logDeferredFailure);
  await runForegroundTasks(library);
}

export async function runForegroundTasks(library) {
  await purgeExpiredPhotos(library).catch(logDeferredFailure);
  library.recognitionQueue.processPending();
}
