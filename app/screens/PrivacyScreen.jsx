import { View } from "react-native";
import AppText from "../components/ui/AppText";
import Screen from "../components/ui/Screen";
import ScrollArea from "../components/ui/ScrollArea";
import TitleBar from "../components/ui/TitleBar";
import { PRIVACY_SECTIONS } from "../docs/privacy";
import styles from "./PrivacyScreen.styles";

export default function PrivacyScreen() {
  return (
    <Screen>
      <TitleBar title="Privacy" />
      <ScrollArea>
        {PRIVACY_SECTIONS.map(({ title, text }) => (
          <View key={title} style={styles.section}>
            <AppText role="heading" variant="strong">
              {title}
            </AppText>
            <AppText tone="muted">{text}</AppText>
          </View>
        ))}
      </ScrollArea>
    </Screen>
  );
}
