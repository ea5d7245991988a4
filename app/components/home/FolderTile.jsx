import { View } from "react-native";
import { useDisplay } from "../../context/displayContext";
import { formatCount } from "../../utils/format";
import { getFolderLabel } from "../../utils/labels";
import FolderBadge from "../folders/FolderBadge";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";
import FolderCover from "./FolderCover";
import styles from "./FolderTile.styles";

/** One button covers the tile, and its label replaces the visible text. */
export default function FolderTile({ folder, width, onPress }) {
  const { isLargeText } = useDisplay();
  return (
    <View style={[styles.tile, { width }]}>
      <FolderCover folder={folder} />
      <View
        aria-hidden
        style={[styles.summary, !isLargeText && styles.inlineSummary]}
      >
        <FolderBadge folder={folder} />
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={isLargeText ? undefined : 2}>
            {folder.name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatCount(folder.photoCount, "photo")}
          </AppText>
        </View>
      </View>
      <Touchable
        label={getFolderLabel(folder)}
        onPress={onPress}
        style={styles.button}
        pressedStyle={styles.pressed}
      />
    </View>
  );
}
