import { StyleSheet } from "react-native";
import { BORDERS, COLORS, RADII, SIZES } from "../../theme";

export default StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    borderWidth: BORDERS.thin,
    borderColor: COLORS.transparent,
  },
  swatch: { width: SIZES.icon, height: SIZES.icon, borderRadius: RADII.pill },
});
