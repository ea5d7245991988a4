import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";

async function requestPermission({ writeOnly }) {
  return (await requestPermissionsAsync(writeOnly, [])).granted;
}

export function requestAddPermission() {
  return requestPermission({ writeOnly: true });
}

export async function addPhoto(uri) {
  await Asset.create(uri);
}

/** Returns Unix milliseconds, or null without read access. */
export async function getCreationTime(assetId) {
  // The Android manifest declares no permission to read the library.
  if (Platform.OS !== "ios") return null;
  if (!(await requestPermission({ writeOnly: false }))) return null;
  return new Asset(`ph://${assetId}`).getCreationTime();
}
