import { View } from "react-native";
import { getFillColor, SIZES } from "../../theme";
import Icon from "../ui/Icon";
import styles from "./FolderBadge.styles";

export default function FolderBadge({ folder: { icon, color } }) {
  return (
    <View style={[styles.badge, { backgroundColor: getFillColor(color) }]}>
      <Icon name={icon} size={SIZES.mediumIcon} color={color} />
    </View>
  );
}
