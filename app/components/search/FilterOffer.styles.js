import { StyleSheet } from "react-native";
import { COLORS, RADII, SPACING } from "../../theme";

export default StyleSheet.create({
  offer: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    marginTop: SPACING.tight,
    paddingHorizontal: SPACING.inner,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.control,
    backgroundColor: COLORS.surface,
  },
  applied: { backgroundColor: COLORS.accentFill },
  title: { flex: 1 },
});
