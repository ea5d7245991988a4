import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  header: { paddingHorizontal: SPACING.margin, paddingBottom: SPACING.tight },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: SIZES.row,
    marginVertical: SPACING.hairline,
  },
  menuButton: { marginRight: -SPACING.gap },
  searchField: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.inner,
    borderRadius: RADII.control,
    backgroundColor: COLORS.surface,
  },
  placeholder: { flex: 1 },
});
