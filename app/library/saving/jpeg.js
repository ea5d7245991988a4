import piexif from "piexifjs";
import { formatCaptureTime } from "../../utils/dates";

export const EXIF_DATE_FORMAT = "YYYY:MM:DD HH:mm:ss";

const MARKER_PREFIX = 0xff;
const MARKER = {
  END_OF_IMAGE: 0xd9,
  START_OF_SCAN: 0xda,
  APP0: 0xe0,
  APP1: 0xe1,
};
const SIGNATURE_LENGTH = 2;

// piexifjs predates this EXIF 2.31 tag and throws on tags it does not list.
const OFFSET_TIME_ORIGINAL = 0x9011;
piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL] = {
  name: "OffsetTimeOriginal",
  type: "Ascii",
};

/** Returns the header `segments` and `scanStart`, which is -1 if truncated. */
function parseHeader(bytes) {
  const segments = [];
  let start = bytes.indexOf(MARKER_PREFIX, SIGNATURE_LENGTH);
  while (start !== -1 && bytes[start + 1] !== MARKER.START_OF_SCAN) {
    const marker = bytes[start + 1];
    const isPadding = marker === MARKER_PREFIX || marker === 0;
    const length = isPadding
      ? 1
      : 2 + ((bytes[start + 2] << 8) | bytes[start + 3]);
    segments.push({ marker, bytes: bytes.subarray(start, start + length) });
    start = bytes.indexOf(MARKER_PREFIX, start + length);
  }
  return { segments, scanStart: start };
}

/** Searches backwards, because motion photos append a video to the image. */
export function isCompleteJpeg(bytes) {
  const { scanStart } = parseHeader(bytes);
  if (scanStart === -1) return false;
  let index = bytes.lastIndexOf(MARKER.END_OF_IMAGE);
  while (index > scanStart && bytes[index - 1] !== MARKER_PREFIX) {
    index = bytes.lastIndexOf(MARKER.END_OF_IMAGE, index - 1);
  }
  return index > scanStart;
}

function formatUtcOffset(utcOffset) {
  const padNumber = (value) => String(value).padStart(2, "0");
  const minutes = Math.abs(utcOffset);
  const sign = utcOffset < 0 ? "-" : "+";
  return `${sign}${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
}

function createExifSegment(captureTime) {
  const dateTime = formatCaptureTime(captureTime, EXIF_DATE_FORMAT);
  const payload = piexif.dump({
    "0th": {
      [piexif.ImageIFD.Orientation]: 1,
      [piexif.ImageIFD.DateTime]: dateTime,
    },
    Exif: {
      [piexif.ExifIFD.DateTimeOriginal]: dateTime,
      [piexif.ExifIFD.DateTimeDigitized]: dateTime,
      [OFFSET_TIME_ORIGINAL]: formatUtcOffset(captureTime.utcOffset),
    },
  });
  const length = payload.length + 2;
  const payloadBytes = [...payload].map((character) => character.charCodeAt(0));
  return [
    MARKER_PREFIX,
    MARKER.APP1,
    length >> 8,
    length & 0xff,
    ...payloadBytes,
  ];
}

function concatenateBytes(chunks) {
  const result = new Uint8Array(
    chunks.reduce((total, chunk) => total + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}

/** Returns the JPEG with its EXIF and XMP replaced by `captureTime` alone. */
export function replaceMetadata(bytes, captureTime) {
  const { segments, scanStart } = parseHeader(bytes);
  const keptSegments = segments.filter(
    ({ marker }) => marker !== MARKER.APP0 && marker !== MARKER.APP1,
  );
  return concatenateBytes([
    bytes.subarray(0, SIGNATURE_LENGTH),
    createExifSegment(captureTime),
    ...keptSegments.map((segment) => segment.bytes),
    bytes.subarray(scanStart),
  ]);
}
