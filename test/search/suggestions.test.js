import { listRefinements, searchPhotos } from "../../app/library/searching";
import { trashPhotos } from "../../app/library/trash";
import { createTestLibrary, getIds, seedPhotos } from "../support/testLibrary";

let library;
beforeEach(async () => {
  library = await createTestLibrary();
});

const seedTexts = (...texts) =>
  seedPhotos(
    library,
    texts.map((ocrText) => ({ ocrText })),
  );

async function suggestTexts(text, filters) {
  const query = { text, ...filters };
  const { suggestions } = await listRefinements(
    library,
    query,
    await searchPhotos(library, query),
  );
  return suggestions.map((suggestion) => suggestion.text);
}

test("completions are ordered by frequency", async () => {
  await seedTexts("furnace", "furniture", "furniture");
  expect(await suggestTexts("furn")).toEqual(["furniture", "furnace"]);
});

test("there are at most five, and completions leave room for containing words", async () => {
  await seedTexts(
    "filter filters filtered filtering filtration filthy oilfilter",
  );
  const texts = await suggestTexts("filt");
  expect(texts).toHaveLength(5);
  expect(texts).toContain("oilfilter");
});

test("a word is suggested as it was printed", async () => {
  await seedTexts("Gartenstraße");
  expect(await suggestTexts("garten")).toEqual(["gartenstraße"]);
});

test("corrections are not offered while the typed word matches", async () => {
  await seedTexts("filter", "filler");
  expect(await suggestTexts("filter")).toEqual([]);
});

test("a suggestion must match together with the other words", async () => {
  await seedTexts("gas furnace", "oak furniture");
  expect(await suggestTexts("gas furn")).toEqual(["gas furnace"]);
});

test("a suggestion must match under the current filters", async () => {
  await seedPhotos(library, [
    { ocrText: "furnace", starred: true },
    { ocrText: "furniture" },
  ]);
  expect(await suggestTexts("furn", { starred: true })).toEqual(["furnace"]);
});

test("words that occur only in the Trash are not suggested", async () => {
  await trashPhotos(library, getIds(await seedTexts("furnace")));
  expect(await suggestTexts("furnase")).toEqual([]);
});

test.each([
  ["TOTAL 17.50", "7.50"],
  ["TOTAL 7.55", "7.5"],
  ["TOTAL 7.60", "7.50"],
  ["Bottle 750 ml", "7.50"],
  ["TOTAL 1250.00", "250"],
  ["TOTAL 1260", "1250"],
  ["TOTAL $1250000", "$125000"],
  ["Dose 25mg", "5mg"],
  ["Dose 2.5mg", "25mg"],
  ["Dose 25 mg", "2.5 mg"],
  ["Dose 1250 mg", "250 mg"],
  ["Amoxicillin250mg", "50mg"],
  ["Dose 10mg", "lomg"],
  ["Dose 500мг", "50мг"],
])(
  "%j is not suggested for %j, which has other digits",
  async (ocrText, text) => {
    await seedTexts(ocrText);
    expect(await suggestTexts(text)).toEqual([]);
  },
);
