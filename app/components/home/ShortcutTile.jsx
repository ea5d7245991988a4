import { View } from "react-native";
import { formatCount, formatInteger } from "../../utils/format";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import styles from "./ShortcutTile.styles";

export default function ShortcutTile({
  icon,
  title,
  photoCount,
  hasBadge,
  width,
  onPress,
}) {
  const isBadgeShown = hasBadge && photoCount > 0;
  return (
    <Touchable
      label={`${title}, ${formatCount(photoCount, "photo")}`}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <Icon name={icon} />
      <AppText variant="strong" style={styles.title}>
        {title}
      </AppText>
      <View style={isBadgeShown && styles.badge}>
        <AppText
          variant="caption"
          tone={isBadgeShown ? "onAccent" : "muted"}
          style={isBadgeShown && styles.badgeText}
        >
          {formatInteger(photoCount)}
        </AppText>
      </View>
    </Touchable>
  );
}
