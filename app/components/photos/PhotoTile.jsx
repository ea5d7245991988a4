import { View } from "react-native";
import { SIZES } from "../../theme";
import { getPhotoLabel } from "../../utils/labels";
import Icon from "../ui/Icon";
import StoredImage from "../ui/StoredImage";
import Touchable from "../ui/Touchable";
import styles from "./PhotoTile.styles";

/** `isSelected` is undefined outside select mode. */
export default function PhotoTile({
  photo,
  isSelected,
  onPress,
  onSelect,
  style,
}) {
  const isSelecting = isSelected !== undefined;
  return (
    <Touchable
      role={isSelecting ? "checkbox" : "button"}
      label={getPhotoLabel(photo)}
      isChecked={isSelected}
      onPress={isSelecting ? onSelect : onPress}
      onLongPress={onSelect}
      style={[styles.tile, style]}
    >
      <StoredImage path={photo.thumbUri} style={styles.image} />
      {isSelected && <View style={styles.selectedOverlay} />}
      {isSelecting && (
        <View
          style={[styles.badge, styles.checkbox, isSelected && styles.checked]}
        >
          {isSelected && (
            <Icon name="checkmark" size={SIZES.smallIcon} tone="onAccent" />
          )}
        </View>
      )}
      {Boolean(photo.starred) && (
        <View style={[styles.badge, styles.star]}>
          <Icon name="star" isFilled size={SIZES.tinyIcon} tone="accent" />
        </View>
      )}
    </Touchable>
  );
}
