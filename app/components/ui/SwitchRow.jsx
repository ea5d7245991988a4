import { Switch, View } from "react-native";
import { COLORS } from "../../theme";
import ListRow from "./ListRow";
import styles from "./SwitchRow.styles";

const TRACK_COLORS = { false: COLORS.faint, true: COLORS.accent };

export default function SwitchRow({ isOn, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={TRACK_COLORS}
            thumbColor={COLORS.text}
            activeThumbColor={COLORS.text}
          />
        </View>
      }
      {...props}
    />
  );
}
