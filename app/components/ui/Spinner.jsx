import { ActivityIndicator } from "react-native";
import { COLORS } from "../../theme";
import styles from "./Spinner.styles";

export default function Spinner() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={COLORS.faint}
      style={styles.spinner}
    />
  );
}
