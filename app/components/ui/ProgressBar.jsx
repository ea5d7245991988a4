import { View } from "react-native";
import styles from "./ProgressBar.styles";

export default function ProgressBar({ label, completedCount, totalCount }) {
  const percentage = Math.round((100 * completedCount) / totalCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}
