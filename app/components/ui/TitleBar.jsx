import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { COMPACT_MAX_SCALE } from "../../theme";
import AppText from "./AppText";
import IconButton from "./IconButton";
import styles from "./TitleBar.styles";

/** `leading` replaces the back button; `children` are the trailing controls. */
export default function TitleBar({
  title,
  subtitle,
  isCentered,
  leading,
  children,
}) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {leading ?? (
          <IconButton
            icon="chevron-back"
            label="Back"
            onPress={navigation.goBack}
          />
        )}
      </View>
      <View style={styles.titles}>
        {title && (
          <AppText
            role="heading"
            variant="heading"
            maxScale={COMPACT_MAX_SCALE}

            style={isCentered && styles.centered}
          >
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText
            variant="caption"
            tone="muted"
            maxScale={COMPACT_MAX_SCALE}
            style={isCentered && styles.centered}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.trailing]}>{children}</View>
    </View>
  );
}
