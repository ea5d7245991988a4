import { BlurView } from "expo-blur";
import { COMPACT_MAX_SCALE, SIZES } from "../../theme";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import styles from "./PinnedFolderPill.styles";

export default function PinnedFolderPill({ folder, onPress }) {
  return (
    <Touchable
      label={`Stop filing in ${folder.name}`}
      onPress={onPress}
      style={styles.pill}
    >
      <BlurView tint="dark" style={styles.content}>
        <Icon name="pin" size={SIZES.smallIcon} tone="accent" />
        <AppText
          variant="strong"
          tone="accent"
          maxScale={COMPACT_MAX_SCALE}
          style={styles.text}
        >
          Filing in {folder.name}
        </AppText>
        <Icon name="close" size={SIZES.mediumIcon} />
      </BlurView>
    </Touchable>
  );
}
