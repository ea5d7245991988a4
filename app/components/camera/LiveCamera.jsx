import { CameraView } from "expo-camera";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { ZOOM_STEP_COUNT } from "../../context/cameraZoomStore";
import { useScreenFocus } from "../../context/screenFocusContext";
import useIsForeground from "../../hooks/useIsForeground";

/** Unmounts to release the camera, because the `active` prop is iOS-only. */
export default function LiveCamera({
  cameraProps,
  zoomStore,
  isFlashOn,
  isTorchOn,
}) {
  const zoomStep = useStore(zoomStore, (state) => state.zoomStep);
  const isFocused = useScreenFocus();
  const isForeground = useIsForeground();
  if (!isFocused || !isForeground) return null;
  return (
    <CameraView
      {...cameraProps}
      zoom={zoomStep / ZOOM_STEP_COUNT}
      flash={isFlashOn ? "on" : "off"}
      enableTorch={isTorchOn}
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      style={StyleSheet.absoluteFill}
    />
  );
}
