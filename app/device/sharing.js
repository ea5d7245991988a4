import { shareAsync } from "expo-sharing";
import Share from "react-native-share";

const JPEG_TYPE = "image/jpeg";

export async function shareFiles(uris) {
  if (uris.length === 1) {
    await shareAsync(uris[0], { mimeType: JPEG_TYPE, UTI: "public.jpeg" });
  } else {
    // expo-sharing accepts only one file.
    await Share.open({ urls: uris, type: JPEG_TYPE, failOnCancel: false });
  }
}
