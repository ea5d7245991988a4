import { Directory, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { deleteIfExists } from "./files";

/** Returns the picked assets, or an empty array if the user cancels. */
export async function pickAssets() {
  const result = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: true,
    exif: true,
    // Quality 1 returns the original files instead of transcoding them.
    quality: 1,
  });
  return result.assets ?? [];
}

export async function getPendingAssets() {
  return (await getPendingResultAsync())?.assets ?? [];
}

export async function deleteCachedAssets() {
  deleteIfExists(new Directory(Paths.cache, "ImagePicker"));
}
