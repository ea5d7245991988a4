import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.card,
    backgroundColor: COLORS.sheet,
  },
  stacked: { flexDirection: "column", alignItems: "stretch" },
  summary: { flex: 1, paddingRight: 0 },
  controls: {
    flexDirection: "row",
    justifyContent: "flex-end",
    paddingRight: SPACING.tight,
  },
  handle: {
    alignItems: "center",
    justifyContent: "center",
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
});
