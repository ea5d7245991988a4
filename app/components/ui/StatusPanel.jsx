import { View } from "react-native";
import { SIZES } from "../../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import styles from "./StatusPanel.styles";

/** An empty, error or finished state; `children` are its actions. */
export default function StatusPanel({ icon, title, message, children }) {
  return (
    <View style={styles.panel}>
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} size={SIZES.largeIcon} tone="accent" />
        </View>
      )}
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText tone="muted" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
