import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES, SPACING } from "../../theme";

// Slightly under one seventh, so that rounding never wraps the last column.
const COLUMN_WIDTH = "14.28%";

export default StyleSheet.create({
  calendar: { marginHorizontal: -SPACING.inner },
  monthRow: { flexDirection: "row", alignItems: "center" },
  monthName: { flex: 1, textAlign: "center" },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  weekday: {
    width: COLUMN_WIDTH,
    paddingVertical: SPACING.tight,
    textAlign: "center",
  },
  cell: {
    alignItems: "center",
    justifyContent: "center",
    width: COLUMN_WIDTH,
    height: SIZES.touchTarget,
  },
  inRange: { backgroundColor: COLORS.accentFill },
  endpoint: { borderRadius: RADII.control, backgroundColor: COLORS.accent },
});
