import { setStringAsync } from "expo-clipboard";
import { View } from "react-native";
import { useLibrary } from "../../context/libraryContext";
import { showToast, withErrorToast } from "../../context/toastStore";
import { retryRecognition } from "../../library/recognition/queue";
import { splitSpans } from "../../search/highlights";
import { SIZES } from "../../theme";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import HighlightedText from "../ui/HighlightedText";
import IconButton from "../ui/IconButton";
import styles from "./RecognizedTextCard.styles";

const COLLAPSED_LINE_COUNT = 2;

const copyText = withErrorToast(async (text) => {
  await setStringAsync(text);
  showToast("Text copied");
});

function describeState({ ocrState, ocrText }) {
  if (ocrState === "failed") return "The text couldn’t be read.";
  if (ocrState !== "done") return "Reading text…";
  return ocrText === "" ? "No text found." : null;
}

export default function RecognizedTextCard({
  photo,
  matchRanges,
  isExpanded,
  onToggle,
}) {
  const library = useLibrary();
  const { ocrText } = photo;
  const stateMessage = describeState(photo);
  // The collapsed text starts at the line of the first match.
  const startIndex =
    isExpanded || matchRanges.length === 0
      ? 0
      : ocrText.lastIndexOf("\n", matchRanges[0].start) + 1;

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="strong" style={styles.title}>
          Text in this photo
        </AppText>
        {ocrText !== "" && (
          <View style={styles.buttons}>
            <IconButton
              icon="copy"
              iconSize={SIZES.mediumIcon}
              label="Copy text"
              onPress={() => copyText(ocrText)}
            />
            <IconButton
              icon={isExpanded ? "chevron-up" : "chevron-down"}
              iconSize={SIZES.mediumIcon}
              label="Show all text"
              aria-expanded={isExpanded}
              onPress={onToggle}
            />
          </View>
        )}
        {photo.ocrState === "failed" && (
          <Button
            variant="plain"
            title="Try again"
            onPress={withErrorToast(() => retryRecognition(library, photo.id))}
          />
        )}
      </View>
      {stateMessage && (
        <AppText variant="small" tone="muted">
          {stateMessage}
        </AppText>
      )}
      {ocrText !== "" && (
        <HighlightedText
          variant="small"
          tone={isExpanded ? "text" : "muted"}
          selectable={isExpanded}
          numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
          spans={splitSpans(ocrText, matchRanges, startIndex)}
        />
      )}
    </View>
  );
}
