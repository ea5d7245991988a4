import { StyleSheet } from "react-native";
import { OPACITIES, PORTRAIT_RATIO, RADII, SPACING } from "../../theme";

export default StyleSheet.create({
  cover: {
    flexDirection: "row",
    gap: SPACING.hairline,
    aspectRatio: 1 / PORTRAIT_RATIO,
    borderRadius: RADII.control,
    overflow: "hidden",
  },
  empty: {
    alignItems: "center",
    justifyContent: "center",
    opacity: OPACITIES.pressed,
  },
  column: { flex: 1, gap: SPACING.hairline },
  image: { flex: 1 },
});
