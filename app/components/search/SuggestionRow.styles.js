import { StyleSheet } from "react-native";
import { SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  strip: { marginHorizontal: -SPACING.margin, overflow: "hidden" },
  content: {
    alignItems: "center",
    gap: SPACING.tight,
    height: SIZES.touchTarget,
    paddingHorizontal: SPACING.margin,
  },
  suggestion: {
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: SPACING.gap,
  },
});
