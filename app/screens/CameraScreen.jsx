import { useState } from "react";
import CameraUnavailable from "../components/camera/CameraUnavailable";
import CaptureBar from "../components/camera/CaptureBar";
import LiveCamera from "../components/camera/LiveCamera";
import Viewfinder from "../components/camera/Viewfinder";
import ZoomRuler from "../components/camera/ZoomRuler";
import IconButton from "../components/ui/IconButton";
import Screen from "../components/ui/Screen";
import TitleBar from "../components/ui/TitleBar";
import { createCameraZoomStore } from "../context/cameraZoomStore";
import useCameraAccess from "../hooks/camera/useCameraAccess";
import useCameraSession from "../hooks/camera/useCameraSession";
import useCaptureFlow from "../hooks/camera/useCaptureFlow";

export default function CameraScreen({ navigation }) {
  const isGranted = useCameraAccess();
  const session = useCameraSession();
  const flow = useCaptureFlow(session);
  const [zoomStore] = useState(createCameraZoomStore);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const closeButton = (
    <IconButton icon="close" label="Close camera" onPress={navigation.goBack} />
  );

  if (isGranted === false || session.hasFailed) {
    return (
      <Screen>
        <TitleBar leading={closeButton} />
        <CameraUnavailable
          isDenied={!isGranted}
          onRetry={session.restartCamera}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <TitleBar leading={closeButton}>
        <IconButton
          icon="flashlight"
          label="Torch"
          isChecked={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        <IconButton
          icon={isFlashOn ? "flash" : "flash-off"}
          label="Flash"
          isChecked={isFlashOn}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </TitleBar>
      <Viewfinder flow={flow} zoomStore={zoomStore}>
        {isGranted && (
          <LiveCamera
            cameraProps={session.cameraProps}
            zoomStore={zoomStore}
            isFlashOn={isFlashOn}
            isTorchOn={isTorchOn && session.isReady}
          />
        )}
      </Viewfinder>
      <ZoomRuler zoomStore={zoomStore} />
      <CaptureBar flow={flow} />
    </Screen>
  );
}
