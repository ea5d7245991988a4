import { View } from "react-native";
import ListRow from "./ListRow";
import styles from "./SwitchRow.styles";

/** The whole row is the switch; a native Switch inside would be a second control. */
export default function SwitchRow({ isOn, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      {...props}
    />
  );
}
