import { formatSectionTitle } from "../../app/utils/dates";
import { formatByteCount } from "../../app/utils/format";
import { buildGridRows } from "../../app/utils/gridRows";
import { getFolderLabel, getPhotoLabel } from "../../app/utils/labels";
import { truncateText } from "../../app/utils/text";

test.each([
  [1, "Receipts folder, 1 photo"],
  [1400, "Receipts folder, 1,400 photos"],
])("a folder of %d is labelled %j", (photoCount, expected) => {
  expect(getFolderLabel({ name: "Receipts", photoCount })).toBe(expected);
});

test.each([
  ["Spare", "Spare"],
  ["", "GAS FURNACE"],
])("a photo with the note %j is summarized as %j", (note, expected) => {
  const photo = {
    capturedDay: "2021-05-03",
    folderName: "House",
    note,
    ocrText: "GAS\nFURNACE",
  };
  expect(getPhotoLabel(photo)).toBe(`Photo, 3 May 2021, House, ${expected}`);
});

test.each([
  ["2026-03-09", "Today"],
  ["2026-03-08", "Yesterday"],
  ["2026-03-07", "March 2026"],
])("%s is headed %s on 9 March", (day, expected) => {
  expect(formatSectionTitle(day, "2026-03-09")).toBe(expected);
});

test.each([
  [0, "0 KB"],
  [999_900, "1 MB"],
  [1_240_000_000, "1.2 GB"],
])("%d bytes read %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test("truncation never splits an emoji", () => {
  expect(truncateText("ab👨‍👩‍👧", 7)).toBe("ab");
});

test("a grid starts a new row under each month", () => {
  const photos = ["2021-05-09", "2021-05-03", "2021-05-03", "2021-04-30"].map(
    (day, id) => ({ id, day }),
  );
  const rows = buildGridRows(photos, 2, ({ day }) => day);
  expect(rows.map((row) => row.title ?? row.photos.length)).toEqual([
    "May 2021",
    2,
    1,
    "April 2021",
    1,
  ]);
});
