import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import useLibraryQuery from "../../hooks/useLibraryQuery";
import { CAPTURES_QUERY, getLastCapture } from "../../library/photoLists";
import { COMPACT_MAX_SCALE } from "../../theme";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import StoredImage from "../ui/StoredImage";
import Touchable from "../ui/Touchable";
import styles from "./CaptureBar.styles";
import CaptureButton from "./CaptureButton";

export default function CaptureBar({ flow }) {
  const navigation = useNavigation();
  const lastCapture = useLibraryQuery(["lastCapture"], getLastCapture);
  return (
    <View style={styles.bar}>
      {lastCapture ? (
        <Touchable
          label="Open last photo"
          onPress={() =>
            navigation.push("PhotoDetail", {
              photoId: lastCapture.id,
              query: CAPTURES_QUERY,
            })
          }
          style={styles.sideControl}
        >
          <StoredImage path={lastCapture.thumbUri} style={styles.thumbnail} />
        </Touchable>
      ) : (
        <View style={styles.sideControl} />
      )}
      <CaptureButton
        label="Take photo"
        isDisabled={!flow.canCapture}
        onPress={flow.pressShutter}
      />
      <Touchable
        label="Quick-save to Inbox"
        isDisabled={!flow.canCapture}
        onPress={flow.saveToInbox}
        style={styles.sideControl}
      >
        <Icon name="file-tray" />
        <AppText variant="caption" tone="muted" maxScale={COMPACT_MAX_SCALE}>
          Inbox
        </AppText>
      </Touchable>
    </View>
  );
}
