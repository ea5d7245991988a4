import { MINUTE_MS } from "../../app/utils/dates";
import { getInputUrl } from "../node/browser";
import { getExpectedDate } from "./expectedDate";
import { runWithImportedEntries } from "./importEntries";

// Far from UTC, so that a date converted through the wrong zone changes.
const TIME_ZONE = "Asia/Tokyo";
const MAX_DEGREE_ERROR = 1e-4;
const MAX_MEAN_PIXEL_ERROR = 4;

function findDateProblem(entry) {
  const { capturedAt, utcOffset, capturedDay, addedAt } = entry.photo;
  const wallClock = new Date(capturedAt + utcOffset * MINUTE_MS).toISOString();
  const expected = getExpectedDate(entry);
  const isCorrect = expected
    ? wallClock.startsWith(expected.wallClock) &&
      expected.wallClock.startsWith(capturedDay) &&
      (!expected.offset ||
        capturedAt === Date.parse(expected.wallClock + expected.offset))
    : Math.abs(addedAt - capturedAt) < MINUTE_MS;
  return (
    !isCorrect &&
    `date is ${wallClock} at offset ${utcOffset}, expected ${JSON.stringify(expected)}`
  );
}

function findPositionProblem({ photo, latitude = null, longitude = null }) {
  const isCorrect =
    latitude || longitude
      ? Math.hypot(photo.latitude - latitude, photo.longitude - longitude) <
        MAX_DEGREE_ERROR
      : photo.latitude === null && photo.longitude === null;
  return (
    !isCorrect &&
    `position is ${photo.latitude},${photo.longitude}, expected ${latitude},${longitude}`
  );
}

/** Runs in the page. Compares the browser's upright decoding of both files. */
async function comparePixels([originalUrl, fileUri]) {
  const SIDE = 96;
  async function decodeImage(url) {
    const bitmap = await createImageBitmap(await (await fetch(url)).blob());
    const context = new OffscreenCanvas(SIDE, SIDE).getContext("2d");
    Object.assign(context, {
      fillStyle: "white",
      imageSmoothingQuality: "high",
    });
    context.fillRect(0, 0, SIDE, SIDE);
    context.drawImage(bitmap, 0, 0, SIDE, SIDE);
    return {
      aspectRatio: bitmap.width / bitmap.height,
      pixels: context.getImageData(0, 0, SIDE, SIDE).data,
    };
  }
  const original = await decodeImage(originalUrl);
  const stored = await decodeImage(
    window.automation.library.files.getUri(fileUri),
  );
  const errorSum = original.pixels.reduce(
    (sum, value, index) => sum + Math.abs(value - stored.pixels[index]),
    0,
  );
  return {
    meanError: errorSum / (3 * SIDE * SIDE),
    hasSameShape:
      Math.abs(stored.aspectRatio / original.aspectRatio - 1) < 0.01,
  };
}

async function listProblems(page, entry) {
  if (!entry.photo) {
    const isHeicRefusal =
      /\.hei[cf]$/i.test(entry.file) && /format/.test(entry.errorMessage);
    return isHeicRefusal ? [] : [`refused: ${entry.errorMessage}`];
  }
  const { meanError, hasSameShape } = await page.evaluate(comparePixels, [
    getInputUrl(entry.file),
    entry.photo.fileUri,
  ]);
  return [
    findDateProblem(entry),
    findPositionProblem(entry),
    !hasSameShape && "aspect ratio differs",
    meanError > MAX_MEAN_PIXEL_ERROR &&
      `pixels differ by ${meanError.toFixed(1)} of 255`,
  ].filter(Boolean);
}

export function scoreImport(directory) {
  const reportScore = async (page, entries) => {
    let passedCount = 0;
    for (const entry of entries) {
      const problems = await listProblems(page, entry);
      if (problems.length === 0) passedCount += 1;
      else console.log(`FAIL ${entry.file}: ${problems.join("; ")}`);
    }
    console.log(`${passedCount}/${entries.length}`);
  };
  return runWithImportedEntries(directory, reportScore, {
    timezoneId: TIME_ZONE,
  });
}
