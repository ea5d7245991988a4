import { StyleSheet } from "react-native";
import { COLORS, FONTS } from "../../theme";

export default StyleSheet.create({
  match: { color: COLORS.accent, fontFamily: FONTS.semibold },
});
