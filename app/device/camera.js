/** Resolves with a native image, unencoded, that stays in memory for a retry. */
export function requestPicture(cameraView) {
  return cameraView.takePictureAsync({ pictureRef: true });
}
