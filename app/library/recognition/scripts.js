// ML Kit's other models also recognize Latin text.
const LANGUAGES_BY_SCRIPT = {
  Chinese: ["zh", "yue"],
  Japanese: ["ja"],
  Korean: ["ko"],
  Devanagari: ["hi", "mr", "ne", "sa", "kok", "mai", "bho", "doi", "brx"],
};

/** Returns the name of the ML Kit script for an ISO 639 `languageCode`. */
export function getRecognitionScript(languageCode) {
  const scripts = Object.keys(LANGUAGES_BY_SCRIPT);
  return (
    scripts.find((script) =>
      LANGUAGES_BY_SCRIPT[script].includes(languageCode),
    ) ?? "Latin"
  );
}
