import sql from "sql-template-tag";

export async function getSettings({ database }) {
  const row = await database.readRow(sql`SELECT * FROM settings`);
  return {
    saveToLibrary: Boolean(row.saveToLibrary),
    analyticsEnabled: Boolean(row.analyticsEnabled),
    lastFolderId: row.lastFolderId,
    installId: row.installId,
  };
}

export function updateSettings({ database }, changes) {
  const {
    saveToLibrary = null,
    analyticsEnabled = null,
    lastFolderId = null,
  } = changes;
  return database.runStatement(sql`
    UPDATE settings SET
      saveToLibrary = coalesce(${saveToLibrary}, saveToLibrary),
      analyticsEnabled = coalesce(${analyticsEnabled}, analyticsEnabled),
      lastFolderId = coalesce(${lastFolderId}, lastFolderId)`);
}

/** Passes `eventName` to `track` unless usage statistics are off. */
export async function trackEvent(library, eventName) {
  try {
    const { analyticsEnabled } = await getSettings(library);
    if (analyticsEnabled) library.track(eventName);
  } catch {
    // A dropped event must not fail the action that it counts.
  }
}
