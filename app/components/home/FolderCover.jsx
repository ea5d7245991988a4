import { View } from "react-native";
import { getFillColor, SIZES } from "../../theme";
import { chunkItems } from "../../utils/collections";
import Icon from "../ui/Icon";
import StoredImage from "../ui/StoredImage";
import styles from "./FolderCover.styles";

/** Fills the cover with one to four thumbnails, or the icon if there are none. */
export default function FolderCover({ folder: { coverPaths, icon, color } }) {
  if (coverPaths.length === 0) {
    return (
      <View
        style={[
          styles.cover,
          styles.empty,
          { backgroundColor: getFillColor(color) },
        ]}
      >
        <Icon name={icon} size={SIZES.largeIcon} color={color} />
      </View>
    );
  }
  const columns = chunkItems(coverPaths, Math.ceil(coverPaths.length / 2));
  return (
    <View style={styles.cover}>
      {columns.map((paths, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {paths.map((path, rowIndex) => (
            <StoredImage key={rowIndex} path={path} style={styles.image} />
          ))}
        </View>
      ))}
    </View>
  );
}
