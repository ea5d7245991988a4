import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.inner,
    paddingBottom: SPACING.inner,
    borderRadius: RADII.control,
    backgroundColor: COLORS.surface,
  },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    minHeight: SIZES.touchTarget,
    marginRight: -SPACING.inner,
  },
  title: { maxWidth: "100%" },
  buttons: { flexDirection: "row" },
});
