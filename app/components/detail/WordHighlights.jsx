import { View } from "react-native";
import { SPACING } from "../../theme";
import styles from "./WordHighlights.styles";

/** Outlines the words in `matchRanges`; `scale` converts pixels to points. */
export default function WordHighlights({ wordBoxes, matchRanges, scale }) {
  const isMatched = (box) =>
    matchRanges.some(({ start, end }) => start < box.end && end > box.start);
  return wordBoxes.filter(isMatched).map((box) => {
    const width = box.width * scale + SPACING.tight;
    const height = box.height * scale + SPACING.tight;
    const frame = {
      width,
      height,
      left: box.centerX * scale - width / 2,
      top: box.centerY * scale - height / 2,
      transform: [{ rotate: `${box.degrees}deg` }],
    };
    return (
      <View
        key={box.start}
        testID="word-highlight"
        style={[styles.highlight, frame]}
      />
    );
  });
}
