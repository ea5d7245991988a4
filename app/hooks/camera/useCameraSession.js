import pTimeout from "p-timeout";
import { useCallback, useRef, useState } from "react";
import { useLibrary } from "../../context/libraryContext";

// A request that never settles would leave the shutter disabled.
const CAPTURE_TIMEOUT = { milliseconds: 30_000 };

/** Tracks a CameraView through `cameraProps`, and takes its pictures. */
export default function useCameraSession() {
  const { requestPicture } = useLibrary();
  const cameraRef = useRef(null);
  const [isStarted, setIsStarted] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  // React detaches a ref callback whenever its identity changes.
  const attachCamera = useCallback((camera) => {
    cameraRef.current = camera;
    if (!camera) setIsStarted(false);
  }, []);

  function restartCamera() {
    setIsStarted(false);
    setHasFailed(false);
  }

  return {
    cameraProps: {
      ref: attachCamera,
      onCameraReady: () => setIsStarted(true),
      onMountError: () => setHasFailed(true),
    },
    hasFailed,
    // On Android, a picture requested before onCameraReady never settles.
    isReady: isStarted && !hasFailed,
    restartCamera,
    capturePicture: () =>
      pTimeout(requestPicture(cameraRef.current), CAPTURE_TIMEOUT),
  };
}
