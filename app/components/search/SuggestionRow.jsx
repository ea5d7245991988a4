import { ScrollView } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useDisplay } from "../../context/displayContext";
import { TRANSITION_TIMING } from "../../hooks/timing";
import { SIZES } from "../../theme";
import AppText from "../ui/AppText";
import ChipRow from "../ui/ChipRow";
import Touchable from "../ui/Touchable";
import styles from "./SuggestionRow.styles";

/** Animates its height, so that the results do not jump while typing. */
export default function SuggestionRow({ suggestions, onSelect }) {
  const { isLargeText } = useDisplay();
  const height = suggestions.length > 0 ? SIZES.touchTarget : 0;
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, TRANSITION_TIMING),
  }));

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
    <Animated.View style={[styles.strip, heightStyle]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {content}
      </ScrollView>
    </Animated.View>
  );
}
