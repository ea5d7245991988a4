import { decode, encode } from "jpeg-js";
import UPNG from "upng-js";
import { createJpeg } from "../support/images";
import {
  createDatedUpload,
  createUpload,
  insertExif,
  interceptRecognition,
  readStoredPhotos,
} from "./support/data";
import { expect, test } from "./support/fixtures";

const ORIENTATION_TAG = 0x0112;

test.use({ timezoneId: "Asia/Tokyo" });

test.beforeEach(async ({ app, page }) => {
  await interceptRecognition(page, "hang");
  await app.launchApp();
});

async function importUploads(app, uploads) {
  await app.pickFiles(uploads);
  await app.pressButtons(/^Import \d/);
  await app.getButton("Done").waitFor({ timeout: 60_000 });
}

/** Returns 80 × 40 RGBA pixels with `markColor` in the top-left quadrant. */
function createMarkedImage(markColor, otherColor) {
  const [width, height] = [80, 40];
  const pixels = Array.from({ length: width * height }, (_, index) =>
    index % width < width / 2 && index < (width * height) / 2
      ? markColor
      : otherColor,
  );
  return { width, height, data: Uint8Array.from(pixels.flat()) };
}

function findDarkQuadrants(jpegBytes) {
  const { width, height, data } = decode(jpegBytes);
  const quadrants = {
    topLeft: [1, 1],
    topRight: [3, 1],
    bottomLeft: [1, 3],
    bottomRight: [3, 3],
  };
  const isDark = ([x, y]) =>
    data[4 * (((y * height) / 4) * width + (x * width) / 4)] < 128;
  return Object.keys(quadrants)
    .filter((name) => isDark(quadrants[name]))
    .join();
}

test("all eight orientations come out upright", async ({ app }) => {
  const { data } = encode(
    createMarkedImage([0, 0, 0, 255], [255, 255, 255, 255]),
  );
  const uploads = [1, 2, 3, 4, 5, 6, 7, 8].map((orientation) =>
    createUpload(
      `2020010${orientation}.jpg`,
      insertExif(data, { "0th": { [ORIENTATION_TAG]: orientation } }),
    ),
  );
  await importUploads(app, uploads);
  const photos = (await readStoredPhotos(app)).reverse();
  expect(
    photos.map(({ bytes, width }) => `${findDarkQuadrants(bytes)} ${width}`),
  ).toEqual([
    "topLeft 80",
    "topRight 80",
    "bottomRight 80",
    "bottomLeft 80",
    "topLeft 40",
    "topRight 40",
    "bottomRight 40",
    "bottomLeft 40",
  ]);
});

for (const [name, markColor, expectedQuadrants] of [
  ["dark", [0, 0, 0, 255], "topLeft"],
  ["white", [255, 255, 255, 255], "topRight,bottomLeft,bottomRight"],
]) {
  test(`a ${name} mark on a transparent ground stays visible`, async ({
    app,
  }) => {
    const { width, height, data } = createMarkedImage(markColor, [0, 0, 0, 0]);
    await importUploads(app, [
      createUpload(
        "signature.jpg",
        UPNG.encode([data.buffer], width, height, 0),
      ),
    ]);
    expect(findDarkQuadrants((await readStoredPhotos(app))[0].bytes)).toBe(
      expectedQuadrants,
    );
  });
}

test("a very large picture is scaled down to 25 megapixels", async ({
  app,
  page,
}) => {
  const bytes = await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(2000, 15_000);
    canvas.getContext("2d").fillRect(0, 0, 10, 10);
    return new Uint8Array(
      await (await canvas.convertToBlob({ type: "image/jpeg" })).arrayBuffer(),
    );
  });
  await importUploads(app, [createUpload("receipt.jpg", bytes)]);
  expect(await readStoredPhotos(app)).toMatchObject([
    { width: 1826, height: 13_693 },
  ]);
});

test("a late-evening photo is filtered by the day that it shows", async ({
  app,
}) => {
  await importUploads(app, [createDatedUpload("2021:05:03 23:30:00")]);
  await app.pressButtons("Done");
  await app.openSearch("3 may 2021");
  await expect(app.photoTiles).toHaveAccessibleName(/^Photo, 3 May 2021/);
});

test("the summary names each refused and skipped file", async ({ app }) => {
  await importUploads(app, [
    createUpload("empty.jpg", []),
    createUpload("one.jpg", createJpeg()),
    createUpload("again.jpg", createJpeg()),
  ]);
  await expect(app.root).toContainText(
    /1 photo imported.*empty\.jpgThe file is empty\..*again\.jpgAlready in Inbox/,
  );
});

test("Cancel keeps what was imported", async ({ app }) => {
  await app.pickFiles(
    [0, 99, 199].map((shade) =>
      createUpload("scan.jpg", createJpeg(undefined, shade)),
    ),
  );
  await app.setDiskMode("hang");
  await app.pressButtons("Import 3 photos", "Cancel");
  await app.setDiskMode("work");
  await expect(app.root).toContainText(
    /1 photo imported.*You cancelled with 2 photos to go\./,
  );
});
