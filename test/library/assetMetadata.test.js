import * as fc from "fast-check";
import {
  resolveCaptureTime,
  resolvePosition,
} from "../../app/library/importing/assetMetadata";
import { formatCaptureTime } from "../../app/utils/dates";

const DIGITIZED = { DateTimeDigitized: "2019:01:02 03:04:05" };
const IMPORT_TIME = "2026-07-01 10:00";

const getWallClock = (asset) =>
  formatCaptureTime(resolveCaptureTime(asset), "YYYY-MM-DD HH:mm");

beforeEach(() => {
  jest.spyOn(Date, "now").mockReturnValue(new Date(IMPORT_TIME).getTime());
});

test.each([
  [
    { exif: { DateTimeOriginal: "2021:05:03 23:30:00", ...DIGITIZED } },
    "2021-05-03 23:30",
  ],
  [
    { exif: { DateTimeOriginal: "0000:00:00 00:00:00", ...DIGITIZED } },
    "2019-01-02 03:04",
  ],
  [
    { exif: { DateTimeOriginal: "    :  :     :  :  ", ...DIGITIZED } },
    "2019-01-02 03:04",
  ],
  [
    { exif: { DateTimeOriginal: "2021:02:30 10:00:00", ...DIGITIZED } },
    "2019-01-02 03:04",
  ],
  [
    { exif: { DateTimeOriginal: "2099:01:01 10:00:00", ...DIGITIZED } },
    "2019-01-02 03:04",
  ],
  [{ exif: { DateTimeOriginal: "1962:08:05 10:00:00" } }, "1962-08-05 10:00"],
  [{ exif: { DateTimeOriginal: "2021:03:14 02:30:00" } }, "2021-03-14 02:30"],
  [{ exif: DIGITIZED, creationTime: 1e12 }, "2019-01-02 03:04"],
  [
    {
      creationTime: new Date("2018-06-07 22:15").getTime(),
      fileName: "20220314.jpg",
    },
    "2018-06-07 22:15",
  ],
  [{ fileName: "IMG-20220314-WA0003.jpg" }, "2022-03-14 12:00"],
  [{ fileName: "Screenshot_20240102-093000.png" }, "2024-01-02 09:30"],
  [{ fileName: "PXL_20230708_174501123.jpg" }, "2023-07-08 17:45"],
  [
    { fileName: "Screenshot 2024-01-02 at 9.30.00\u202fPM.png" },
    "2024-01-02 21:30",
  ],
  [{ fileName: "1000020210503.jpg" }, IMPORT_TIME],
  [{ fileName: "IMG_20221399.jpg" }, IMPORT_TIME],
  [{ exif: null, creationTime: 0, fileName: null }, IMPORT_TIME],
])("%j is dated %s", (asset, expected) => {
  expect(getWallClock(asset)).toBe(expected);
});

test("the original's offset wins over OffsetTime and the device's zone", () => {
  const exif = {
    DateTimeOriginal: "2021:05:03 01:10:00",
    OffsetTimeOriginal: "+09:00",
    OffsetTime: "+02:00",
  };
  expect(resolveCaptureTime({ exif })).toEqual({
    capturedAt: Date.parse("2021-05-03T01:10:00+09:00"),
    utcOffset: 540,
  });
});

test("the wall-clock time survives any photo offset and device zone", () => {
  const getTimezoneOffset = jest.spyOn(Date.prototype, "getTimezoneOffset");
  const property = fc.property(
    fc.constantFrom(undefined, "-04:00", "+05:45", "+14:00", "   :  "),
    fc.integer({ min: -840, max: 720 }),
    (OffsetTimeOriginal, deviceOffset) => {
      getTimezoneOffset.mockReturnValue(deviceOffset);
      expect(
        getWallClock({
          exif: { DateTimeOriginal: "2021:05:03 23:30:00", OffsetTimeOriginal },
        }),
      ).toBe("2021-05-03 23:30");
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  ["iOS's unsigned form", [34.8, "S", 56.1, "W"], [-34.8, -56.1]],
  ["Android's signed form", [-34.8, "S", -56.1, "W"], [-34.8, -56.1]],
  [
    "signed degrees without a reference",
    [-34.8, undefined, 56.1, undefined],
    [-34.8, 56.1],
  ],
  ["the equator", [0, "N", 36, "E"], [0, 36]],
  ["0,0", [0, "N", 0, "E"], [null, null]],
  ["degrees out of range", [95, "N", 10, "E"], [null, null]],
  ["absent tags", [], [null, null]],
])(
  "the position from %s",
  (
    _,
    [GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef],
    [latitude, longitude],
  ) => {
    expect(
      resolvePosition({
        GPSLatitude,
        GPSLatitudeRef,
        GPSLongitude,
        GPSLongitudeRef,
      }),
    ).toEqual({ latitude, longitude });
  },
);
