import { View } from "react-native";
import { useDisplay } from "../../context/displayContext";
import { SIZES } from "../../theme";
import { formatShortDay } from "../../utils/dates";
import AppText from "../ui/AppText";
import HighlightedText from "../ui/HighlightedText";
import Icon from "../ui/Icon";
import styles from "./SnippetCaption.styles";

const SOURCES = {
  note: { icon: "create", name: "Note" },
  image: { icon: "scan", name: "Image text" },
};

/** Without typed text there is no snippet, and the folder is shown instead. */
export default function SnippetCaption({
  photo: { snippet, folderName, capturedDay },
}) {
  const { isLargeText } = useDisplay();
  const source = snippet
    ? SOURCES[snippet.source]
    : { icon: "folder", name: folderName };
  return (
    <View accessible style={styles.caption}>
      {snippet && (
        <HighlightedText
          variant="small"
          spans={snippet.spans}
          numberOfLines={isLargeText ? 3 : 1}
        />
      )}
      <View style={styles.source}>
        <Icon name={source.icon} size={SIZES.tinyIcon} tone="muted" />
        <AppText variant="caption" tone="muted" style={styles.sourceText}>
          {source.name} · {formatShortDay(capturedDay)}
        </AppText>
      </View>
    </View>
  );
}
