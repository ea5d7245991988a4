import { load as loadTags } from "exifreader";

const TEXT_TAGS = [
  "DateTimeOriginal",
  "DateTimeDigitized",
  "OffsetTime",
  "OffsetTimeOriginal",
  "OffsetTimeDigitized",
  "GPSLatitudeRef",
  "GPSLongitudeRef",
];
const COORDINATE_TAGS = ["GPSLatitude", "GPSLongitude"];

/** Returns flat EXIF tags with unsigned coordinates, as the iOS picker does. */
async function readExif(file) {
  const { exif = {} } = await loadTags(file, { expanded: true });
  return Object.fromEntries([
    ...TEXT_TAGS.map((name) => [name, exif[name]?.value[0]]),
    ...COORDINATE_TAGS.map((name) => [name, exif[name]?.description]),
  ]);
}

export async function createAsset(file) {
  const exif = await readExif(file).catch(() => null);
  return { uri: URL.createObjectURL(file), fileName: file.name, exif };
}

export async function pickAssets() {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: "image/*",
    multiple: true,
  });
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  return Promise.all([...input.files].map(createAsset));
}

// A page is never restarted behind its picker, and object URLs end with it.
export async function getPendingAssets() {
  return [];
}

export async function deleteCachedAssets() {}
