import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import {
  getToggledZoom,
  IDENTITY_ZOOM,
  scaleAboutPoint,
} from "../../utils/zoom";
import { TRANSITION_TIMING } from "../timing";

const CENTER = { x: 0, y: 0 };
const MAX_TAP_DISTANCE = 24;
// A pinch that ends below this scale snaps back, which re-enables swiping.
const MIN_ZOOMED_SCALE = 1.05;

/** Pinch and double-tap zoom within `geometry`; resets when `fileUri` changes. */
export default function usePhotoZoom(geometry, fileUri) {
  const zoom = useSharedValue(IDENTITY_ZOOM);
  const midpoint = useSharedValue(CENTER);
  const lastFocus = useSharedValue(CENTER);
  const { width, height } = geometry.viewport;

  useEffect(() => {
    zoom.set(IDENTITY_ZOOM);
  }, [fileUri, height, zoom]);

  const pinch = Gesture.Pinch()
    // The event's own focal point jumps to the remaining finger when one lifts.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (!second) return;
      midpoint.set({
        x: (first.x + second.x - width) / 2,
        y: (first.y + second.y - height) / 2,
      });
    })
    .onStart(() => {
      lastFocus.set(midpoint.get());
    })
    .onChange(({ scaleChange }) => {
      const focus = midpoint.get();
      const { scale, x, y } = zoom.get();
      const panned = {
        scale,
        x: x + focus.x - lastFocus.get().x,
        y: y + focus.y - lastFocus.get().y,
      };
      zoom.set(scaleAboutPoint(panned, scale * scaleChange, focus, geometry));
      lastFocus.set(focus);
    })
    .onEnd(() => {
      if (zoom.get().scale < MIN_ZOOMED_SCALE) zoom.set(IDENTITY_ZOOM);
    });

  function toggleZoom(focus) {
    "worklet";
    const target = getToggledZoom(zoom.get(), focus, geometry);
    // The animation mutates the object that it starts from.
    zoom.set({ ...zoom.get() });
    zoom.set(withTiming({ ...target }, TRANSITION_TIMING));
  }

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      toggleZoom({ x: x - width / 2, y: y - height / 2 });
    });

  return {
    zoom,
    zoomGestures: [pinch, doubleTap],
    toggleCenterZoom: () => toggleZoom(CENTER),
  };
}
