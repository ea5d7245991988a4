import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

const STEPS_PER_DOUBLING = 22;

/** Returns a pinch gesture that drives `zoomStore`. */
export default function useZoomPinch(zoomStore) {
  const startStep = useSharedValue(0);
  return Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => startStep.set(zoomStore.getState().zoomStep))
    .onUpdate(({ scale }) =>
      zoomStore
        .getState()
        .setZoomStep(startStep.get() + Math.log2(scale) * STEPS_PER_DOUBLING),
    );
}
