import { drawPicture } from "../samples/drawPicture";
import { SAMPLE_PICTURES } from "../samples/pictures";

const FRAME_INTERVAL_MS = 200;
const ZOOM_RANGE = { min: 1, max: 4, step: 0.01 };

let sceneCanvas;

export function showPictureToCamera(picture) {
  sceneCanvas = drawPicture(picture).canvas;
}

/** Returns a zoomable video stream of the current sample picture. */
function createSampleStream() {
  if (!sceneCanvas) showPictureToCamera(SAMPLE_PICTURES[0]);
  const { width, height } = sceneCanvas;
  const canvas = Object.assign(document.createElement("canvas"), {
    width,
    height,
  });
  const context = canvas.getContext("2d");
  const stream = canvas.captureStream();
  const [track] = stream.getVideoTracks();
  let zoom = 1;

  function drawFrame() {
    context.drawImage(
      sceneCanvas,
      (width * (1 - zoom)) / 2,
      (height * (1 - zoom)) / 2,
      width * zoom,
      height * zoom,
    );
  }

  const timer = setInterval(
    () => (track.readyState === "live" ? drawFrame() : clearInterval(timer)),
    FRAME_INTERVAL_MS,
  );
  track.getCapabilities = () => ({ zoom: ZOOM_RANGE });
  track.applyConstraints = async ({ advanced: [constraints] }) => {
    zoom = constraints.zoom ?? zoom;
    drawFrame();
  };
  drawFrame();
  return stream;
}

/** Supplies sample pictures when there is no webcam, as a back camera. */
export function installCameraSource() {
  const { mediaDevices, permissions } = navigator;
  const openWebcam = mediaDevices.getUserMedia.bind(mediaDevices);

  mediaDevices.getUserMedia = async (constraints) => {
    if ((await permissions.query({ name: "camera" })).state === "denied") {
      throw new DOMException("Permission denied", "NotAllowedError");
    }
    const devices = await mediaDevices.enumerateDevices();
    const hasWebcam = devices.some(({ kind }) => kind === "videoinput");
    const stream = hasWebcam
      ? await openWebcam(constraints)
      : createSampleStream();
    // expo-camera mirrors any preview that does not face the environment.
    const [track] = stream.getVideoTracks();
    const settings = { ...track.getSettings(), facingMode: "environment" };
    track.getSettings = () => settings;
    return stream;
  };
}
