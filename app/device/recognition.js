import TextRecognition from "@react-native-ml-kit/text-recognition";
import { getLocales } from "expo-localization";
import { getRecognitionScript } from "../library/recognition/scripts";

export async function recognize(uri) {
  const script = getRecognitionScript(getLocales()[0].languageCode);
  const { blocks } = await TextRecognition.recognize(uri, script);
  return blocks
    .flatMap(({ lines }) => lines)
    .map((line) => ({
      corners: line.cornerPoints,
      words: line.elements.map(({ text, cornerPoints }) => ({
        text,
        corners: cornerPoints,
      })),
    }));
}
