import { useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import useZoomPinch from "../../hooks/camera/useZoomPinch";
import { PORTRAIT_RATIO } from "../../theme";
import CaptureBlink from "./CaptureBlink";
import CapturedStill from "./CapturedStill";
import PinnedFolderPill from "./PinnedFolderPill";
import styles from "./Viewfinder.styles";

/** Frames `children` at 3:4, because iOS crops the photo to the preview. */
export default function Viewfinder({ flow, zoomStore, children }) {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const pinchGesture = useZoomPinch(zoomStore);
  const width = Math.min(area.width, area.height * PORTRAIT_RATIO);
  const frameSize = { width, height: width / PORTRAIT_RATIO };
  const { still, pinnedFolder } = flow;

  return (
    <View
      testID="viewfinder"
      style={styles.area}
      onLayout={(event) => setArea(event.nativeEvent.layout)}
    >
      <GestureDetector gesture={pinchGesture}>
        <View collapsable={false} style={[styles.frame, frameSize]}>
          {children}
          <CaptureBlink pressCount={flow.pressCount} />
          {pinnedFolder && (
            <PinnedFolderPill
              folder={pinnedFolder}
              onPress={flow.unpinFolder}
            />
          )}
        </View>
      </GestureDetector>
      {still && (
        <CapturedStill
          key={still.capture.id}
          {...still}
          area={area}
          frameSize={frameSize}
          onFinish={flow.clearStill}
        />
      )}
    </View>
  );
}
