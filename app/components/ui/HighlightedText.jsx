import { Text } from "react-native";
import AppText from "./AppText";
import styles from "./HighlightedText.styles";

export default function HighlightedText({ spans, ...props }) {
  return (
    <AppText {...props}>
      {spans.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
