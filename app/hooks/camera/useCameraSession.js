import { useCallback, useRef, useState } from "react";

const MAX_ATTEMPT_COUNT = 20;
const RETRY_DELAY_MS = 50;

/** The camera can report that it is ready before it can deliver a frame. */
async function requestPicture(camera, attemptCount = 1) {
  try {
    // pictureRef skips encoding, and keeps the picture in memory for a retry.
    return await camera.takePictureAsync({
      pictureRef: true,
      imageType: "jpg",
    });
  } catch (error) {
    if (
      error.code !== "ERR_CAMERA_NOT_READY" ||
      attemptCount === MAX_ATTEMPT_COUNT
    )
      throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return requestPicture(camera, attemptCount + 1);
  }
}

/** Tracks a CameraView through `cameraProps`, and takes its pictures. */
export default function useCameraSession() {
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
    capturePicture: () => requestPicture(cameraRef.current),
  };
}
