const MAX_ATTEMPT_COUNT = 40;
const RETRY_DELAY_MS = 50;

/** expo-camera has no `pictureRef` in a browser, so the frame is encoded. */
export async function requestPicture(cameraView, attemptCount = 1) {
  try {
    const { uri } = await cameraView.takePictureAsync({
      imageType: "jpg",
      quality: 0.92,
    });
    // Each consumer of a data URI would parse its megabytes on the main thread.
    const objectUrl = URL.createObjectURL(await (await fetch(uri)).blob());
    return { uri: objectUrl, release: () => URL.revokeObjectURL(objectUrl) };
  } catch (error) {
    // In a browser, onCameraReady fires before the video has a frame.
    if (
      error.code !== "ERR_CAMERA_NOT_READY" ||
      attemptCount === MAX_ATTEMPT_COUNT
    )
      throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return requestPicture(cameraView, attemptCount + 1);
  }
}
