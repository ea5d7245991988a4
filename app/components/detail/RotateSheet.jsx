import { useState } from "react";
import { View } from "react-native";
import Sheet from "../overlays/Sheet";
import Button from "../ui/Button";
import StoredImage from "../ui/StoredImage";
import Toolbar from "../ui/Toolbar";
import styles from "./RotateSheet.styles";

/** Closes with the total rotation, so that the JPEG is re-encoded only once. */
export default function RotateSheet({ photo, closeSheet }) {
  const [rotation, setRotation] = useState(90);
  const addRotation = (degrees) => setRotation((rotation + degrees) % 360);
  return (
    <Sheet
      title="Rotate"
      footer={
        <Button
          variant="primary"
          title="Save"
          isDisabled={rotation === 0}
          onPress={() => closeSheet(rotation)}
        />
      }
    >
      <View
        style={[styles.preview, { transform: [{ rotate: `${rotation}deg` }] }]}
      >
        <StoredImage
          path={photo.fileUri}
          contentFit="contain"
          style={styles.image}
        />
      </View>
      <Toolbar
        actions={[
          {
            title: "Turn left",
            icon: "arrow-undo",
            onPress: () => addRotation(270),
          },
          {
            title: "Turn right",
            icon: "arrow-redo",
            onPress: () => addRotation(90),
          },
        ]}
      />
    </Sheet>
  );
}
