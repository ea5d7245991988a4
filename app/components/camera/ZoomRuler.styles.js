import { StyleSheet } from "react-native";
import { BORDERS, COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    height: SIZES.row,
    paddingHorizontal: SPACING.margin,
  },
  ruler: { flex: 1, height: SIZES.touchTarget },
  ticks: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginHorizontal: SPACING.inner,
  },
  tick: {
    width: BORDERS.selected,
    height: SIZES.tinyIcon,
    borderRadius: RADII.mark,
    backgroundColor: COLORS.faint,
  },
  longTick: { height: SIZES.mediumIcon },
  needle: {
    position: "absolute",
    width: BORDERS.ring,
    height: SIZES.largeIcon,
    marginLeft: -BORDERS.ring / 2,
    borderRadius: RADII.mark,
    backgroundColor: COLORS.accent,
  },
  slider: { position: "absolute", width: "100%", height: SIZES.touchTarget },
});
