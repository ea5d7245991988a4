import { StyleSheet } from "react-native";
import { COLORS, RADII } from "../../theme";

export default StyleSheet.create({
  card: { borderRadius: RADII.card, backgroundColor: COLORS.surface },
  divided: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.surface,
  },
});
