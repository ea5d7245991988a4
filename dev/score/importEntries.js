import path from "node:path";
import {
  getInputUrl,
  openAutomationPage,
  runInBrowser,
  startWebServer,
} from "../node/browser";
import { readJsonArray } from "../node/readJsonArray";

/**
 * Imports each entry of `directory`/truth.json through the dev entry, then
 * runs `task(page, entries)`. Each entry gains a `photo` or an `errorMessage`.
 */
export async function runWithImportedEntries(directory, task, browserOptions) {
  const truth = readJsonArray(path.join(directory, "truth.json"));
  const importEntries = async (page) => {
    await openAutomationPage(page);
    const entries = [];
    for (const entry of truth) {
      const result = await page.evaluate(
        ([url, fileName]) => window.automation.importFile(url, fileName),
        [getInputUrl(entry.file), entry.file],
      );
      entries.push({ ...entry, ...result });
    }
    return task(page, entries);
  };
  return runInBrowser(
    await startWebServer(directory),
    importEntries,
    browserOptions,
  );
}
