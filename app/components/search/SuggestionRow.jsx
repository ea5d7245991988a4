import AppText from "../ui/AppText";
import ChipRow from "../ui/ChipRow";
import Touchable from "../ui/Touchable";
import { ScrollView } from "react-native";
import { useDisplay } from "../../context/displayContext";
import styles from "./SuggestionRow.styles";

/** Keeps its height when empty, so that results do not jump while typing. */
export default function SuggestionRow({ suggestions, onSelect }) {
  const { isLargeText } = useDisplay();
  const content = suggestions.length > 0 && (
    <>
      <AppText variant="caption" tone="muted">
        Try
      </AppText>
      {suggestions.map(({ label, text }) => (
        <Touchable
          key={text}
          label={`Try ${label}`}
          onPress={() => onSelect({ text })}
          style={styles.suggestion}
        >
          <AppText variant="small">{label}</AppText>
        </Touchable>
      ))}
    </>
  );
  if (isLargeText) return <ChipRow>{content}</ChipRow>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {content}
    </ScrollView>
  );
}
