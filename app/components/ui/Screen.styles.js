import { StyleSheet } from "react-native";
import { COLORS } from "../../theme";

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
});
