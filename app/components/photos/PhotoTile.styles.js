import { StyleSheet } from "react-native";
import {
  BORDERS,
  COLORS,
  PORTRAIT_RATIO,
  RADII,
  SIZES,
  SPACING,
} from "../../theme";

export default StyleSheet.create({
  tile: {
    aspectRatio: PORTRAIT_RATIO,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    overflow: "hidden",
  },
  image: { position: "absolute", inset: 0 },
  selectedOverlay: {
    position: "absolute",
    inset: 0,
    borderRadius: RADII.card,
    borderWidth: BORDERS.selected,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.accentFill,
  },
  badge: {
    position: "absolute",
    right: SPACING.gap,
    alignItems: "center",
    justifyContent: "center",
    width: SIZES.icon,
    height: SIZES.icon,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.badge,
  },
  checkbox: {
    top: SPACING.gap,
    borderWidth: BORDERS.selected,
    borderColor: COLORS.text,
  },
  checked: { borderColor: COLORS.accent, backgroundColor: COLORS.accent },
  star: { bottom: SPACING.gap },
});
