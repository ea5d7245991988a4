import { StyleSheet } from "react-native";
import { COLORS, RADII, SIZES, SPACING } from "../../theme";

export default StyleSheet.create({
  layer: { position: "absolute", inset: 0 },
  closing: { pointerEvents: "none" },
  scrim: { position: "absolute", inset: 0, backgroundColor: COLORS.scrim },
  column: { flex: 1 },
  backdrop: { flexGrow: 1, minHeight: SIZES.touchTarget },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.sheet,
  },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: SPACING.inner,
    minHeight: SIZES.touchTarget,
  },
  title: { maxWidth: "100%" },
  tapBlocker: {
    position: "absolute",
    width: "100%",
    height: SIZES.touchTarget,
    marginTop: -SIZES.touchTarget / 2,
  },
});
