import { updateFolder } from "../../app/library/folders";
import { listRefinements, searchPhotos } from "../../app/library/searching";
import { parseDatePhrase } from "../../app/search/datePhrases";
import { formatDayRange, getDeviceUtcOffset } from "../../app/utils/dates";
import {
  addFolder,
  createTestLibrary,
  getIds,
  searchIds,
  seedPhotos,
} from "../support/testLibrary";

function getLocalCaptureTime(wallClock) {
  const capturedAt = new Date(wallClock).getTime();
  return { capturedAt, utcOffset: getDeviceUtcOffset(capturedAt) };
}

let library;
beforeEach(async () => {
  library = await createTestLibrary();
});

test.each([
  ["march 2026", ["March 2026"]],
  ["march", ["March 2026"]],
  ["sept", ["September 2025"]],
  ["3 may 2021", ["3 May 2021"]],
  ["may 3rd, 2021", ["3 May 2021"]],
  ["2021-05-03", ["3 May 2021"]],
  ["03/05/2021", ["3 May 2021", "5 March 2021"]],
  ["29 feb", ["29 February 2024"]],
  ["yesterday", ["30 March 2026"]],
  ["last month", ["February 2026"]],
  ["last week", ["22 Mar – 28 Mar 2026"]],
  ["2025", ["2025"]],
  ["8854", []],
  ["31 feb 2021", []],
  ["market", []],
  ["constructor", []],
])("on 31 March 2026, %j means %j", (phrase, expected) => {
  expect(parseDatePhrase(phrase, "2026-03-31").map(formatDayRange)).toEqual(
    expected,
  );
});

describe.each(["", "total"])("a date range with the text %j", (text) => {
  const seedTimes = (times) =>
    seedPhotos(
      library,
      times.map((time) => ({ ...time, ocrText: "total" })),
    );
  const searchDay = (day) =>
    searchIds(library, text, { dateRange: { firstDay: day, lastDay: day } });

  test.each([
    ["2025-03-08", "2025-03-09", "2025-03-10"],
    ["2025-11-01", "2025-11-02", "2025-11-03"],
  ])(
    "covers exactly the day after %s, when the clocks change",
    async (dayBefore, day, dayAfter) => {
      const wallClocks = [
        `${dayAfter} 00:00`,
        `${day} 23:59:59`,
        `${day} 00:00`,
        `${dayBefore} 23:59:59`,
      ];
      const photos = await seedTimes(wallClocks.map(getLocalCaptureTime));
      expect(await searchDay(day)).toEqual(getIds(photos.slice(1, 3)));
    },
  );

  test("uses the day at the location of capture", async () => {
    const photos = await seedTimes([
      { capturedAt: Date.parse("2021-05-03T23:50-12:00"), utcOffset: -720 },
      { capturedAt: Date.parse("2021-05-03T00:10+14:00"), utcOffset: 840 },
    ]);
    expect([
      await searchDay("2021-05-03"),
      await searchDay("2021-05-04"),
    ]).toEqual([getIds(photos), []]);
  });
});

describe("typed folders and dates", () => {
  let receipts;
  let photos;
  beforeEach(async () => {
    receipts = await addFolder(library, "Receipts");
    const [march, april] = ["2026-03-10 12:00", "2026-04-10 12:00"].map(
      getLocalCaptureTime,
    );
    photos = await seedPhotos(library, [
      { ...march, folderId: receipts.id, ocrText: "filter" },
      { ...april, folderId: receipts.id, ocrText: "filter" },
      { ...march, ocrText: "keep your receipts" },
    ]);
  });

  test.each(["receipts march 2026 filter", "that receipt from March 2026"])(
    "%j is read as filters, since it matches no text",
    async (text) => {
      const page = await searchPhotos(library, { text });
      expect([getIds(page.photos), page.interpretation.label]).toEqual([
        [photos[0].id],
        "Receipts, March 2026",
      ]);
    },
  );

  test("a text match wins, and the folder is offered with its count", async () => {
    const query = { text: "receipts" };
    const page = await searchPhotos(library, query);
    expect(getIds(page.photos)).toEqual([photos[2].id]);
    expect((await listRefinements(library, query, page)).offers).toMatchObject([
      {
        label: "Receipts",
        photoCount: 2,
        query: { text: "", folderIds: [receipts.id] },
      },
    ]);
  });

  test("typed words never override a chip by themselves", async () => {
    const { id } = await addFolder(library, "Car");
    expect(await searchIds(library, "receipts", { folderIds: [id] })).toEqual(
      [],
    );
  });

  test("a hidden folder's photos are searched", async () => {
    await updateFolder(library, { ...receipts, hidden: true });
    expect(await searchIds(library, "filter")).toEqual([
      photos[1].id,
      photos[0].id,
    ]);
  });
});
