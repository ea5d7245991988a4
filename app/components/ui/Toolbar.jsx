import { View } from "react-native";
import { COMPACT_MAX_SCALE } from "../../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import styles from "./Toolbar.styles";
import Touchable from "./Touchable";

export default function Toolbar({ actions, isDisabled }) {
  return (
    <View style={styles.toolbar}>
      {actions.map(({ title, icon, onPress }) => (
        <Touchable
          key={title}
          label={title}
          isDisabled={isDisabled}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} />
          <AppText variant="caption" tone="muted" maxScale={COMPACT_MAX_SCALE}>
            {title}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
