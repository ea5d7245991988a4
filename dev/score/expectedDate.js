// Restates the date rules independently of the app, so that it can disagree.
const EXIF_DATE = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;
const FILE_NAME_DAY =
  /(?<!\d)((?:19|20)\d\d)[-_.]?(0[1-9]|1[0-2])[-_.]?([0-3]\d)(?=\D|\d{6})/;

function parseWallClock(text) {
  const match = EXIF_DATE.exec(text);
  const wallClock = match && `${match[1]}-${match[2]}-${match[3]}T${match[4]}`;
  const timestamp = Date.parse(`${wallClock}Z`);
  return timestamp && timestamp < Date.now() ? wallClock : null;
}

/**
 * Returns the ISO prefix of the `wallClock` that a truth.json entry should get,
 * with its UTC `offset` if known, or null for the time of import.
 */
export function getExpectedDate({
  file,
  dateTimeOriginal,
  offset,
  otherDates = {},
}) {
  const candidates = [
    { wallClock: parseWallClock(dateTimeOriginal), offset },
    {
      wallClock: parseWallClock(otherDates["ExifIFD:CreateDate"]),
      offset: otherDates["ExifIFD:OffsetTimeDigitized"],
    },
    { wallClock: FILE_NAME_DAY.exec(file)?.slice(1).join("-") },
  ];
  return candidates.find(({ wallClock }) => wallClock) ?? null;
}
