// Sharing, exporting and saving to the photo library all end as downloads.
import { readBlob } from "./files";

const OBJECT_URL_LIFETIME_MS = 60_000;
// Chromium drops downloads beyond ten per second.
const DOWNLOAD_INTERVAL_MS = 120;

async function downloadFile(uri) {
  // The copy outlives the staged file, which the caller may delete next.
  const blob = await new Response((await readBlob(uri)).stream()).blob();
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = decodeURIComponent(uri.split("/").at(-1));
  link.click();
  setTimeout(URL.revokeObjectURL, OBJECT_URL_LIFETIME_MS, link.href);
}

export async function shareFiles(uris) {
  for (const uri of uris) {
    await downloadFile(uri);
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
  }
}

export const exportTarget = {
  pickDirectory: async () => "downloads",
  // The browser itself renames a download whose name is taken.
  listEntries: async () => [],
  copyIntoDirectory: downloadFile,
};

export const photoLibrary = {
  requestAddPermission: async () => true,
  addPhoto: downloadFile,
};
