import { StyleSheet } from "react-native";
import { SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  strip: { marginHorizontal: -SPACING.margin },
  stripContent: {
    gap: SPACING.gap,
    alignItems: "flex-start",
    paddingHorizontal: SPACING.margin,
  },
  recentTile: { width: SIZES.recentTile },
  shortcuts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: SPACING.gap,
    paddingTop: SPACING.margin,
  },
});
