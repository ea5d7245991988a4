import { createStore } from "zustand";

export const ZOOM_STEP_COUNT = 100;

/** Only the preview and the ruler subscribe, so a pinch renders little. */
export function createCameraZoomStore() {
  return createStore((setState) => ({
    zoomStep: 0,
    setZoomStep: (step) =>
      setState({
        zoomStep: Math.min(ZOOM_STEP_COUNT, Math.max(0, Math.round(step))),
      }),
  }));
}
