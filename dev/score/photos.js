import { runWithImportedEntries } from "./importEntries";

function classifyQuery(page, query, photo) {
  return page.evaluate(
    ([text, photoId]) => window.automation.classifySearchOutcome(text, photoId),
    [query, photo.id],
  );
}

export async function scorePhotos(directory) {
  const counts = { match: 0, suggest: 0, none: 0 };
  await runWithImportedEntries(directory, async (page, entries) => {
    await page.evaluate(() =>
      window.automation.library.recognitionQueue.processPending(),
    );
    for (const { file, queries, photo, errorMessage } of entries) {
      for (const query of queries) {
        const outcome = photo
          ? await classifyQuery(page, query, photo)
          : "none";
        counts[outcome] += 1;
        if (outcome === "none")
          console.log(`MISS ${file}: ${query} ${errorMessage ?? ""}`);
      }
    }
  });
  const foundCount = counts.match + counts.suggest;
  console.log(
    `${counts.match} in the results, ${counts.suggest} through a suggestion`,
  );
  console.log(`${foundCount}/${foundCount + counts.none}`);
}
