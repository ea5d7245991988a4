import { View } from "react-native";
import styles from "./ChipRow.styles";

export default function ChipRow(props) {
  return <View style={styles.row} {...props} />;
}
