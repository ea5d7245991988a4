import { openLibrary } from "../../app/library/openLibrary";
import { openMemoryConnection } from "../node/connection";
import { CACHE_DIRECTORY } from "../node/paths";
import { readJsonArray } from "../node/readJsonArray";
import { seedPhotos } from "../node/seedPhotos";
import { createNodeServices } from "../node/services";
import { classifySearchOutcome } from "./searchOutcome";

// "none" constrains only the results, so a suggestion may still lead there.
export const ACCEPTED_OUTCOMES = {
  match: ["match"],
  suggest: ["suggest"],
  none: ["none", "suggest"],
};

/** Searches for `query` in a library whose only photo reads `text`. */
export async function runSearchCase({ text, query }) {
  const connection = await openMemoryConnection();
  const library = await openLibrary(
    createNodeServices(CACHE_DIRECTORY, connection),
  );
  const [photo] = await seedPhotos(library, [{ ocrText: text }]);
  return classifySearchOutcome(library, query, photo.id).finally(
    connection.closeAsync,
  );
}

export async function scoreCases(filePath) {
  const cases = readJsonArray(filePath);
  let passedCount = 0;
  for (const searchCase of cases) {
    const outcome = await runSearchCase(searchCase);
    if (ACCEPTED_OUTCOMES[searchCase.expect]?.includes(outcome))
      passedCount += 1;
    else console.log(`FAIL ${JSON.stringify(searchCase)}: got ${outcome}`);
  }
  console.log(`${passedCount}/${cases.length}`);
}
