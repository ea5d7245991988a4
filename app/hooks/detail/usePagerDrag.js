import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clampZoom } from "../../utils/zoom";
import { TRANSITION_TIMING } from "../timing";

const MIN_DRAG_DISTANCE = 8;
const EDGE_RESISTANCE = 0.3;
// A swipe turns the page if it would cover this fraction of the page's width,
// given PROJECTION_SECONDS more at its final velocity.
const TURN_THRESHOLD = 0.3;
const PROJECTION_SECONDS = 0.15;

/** One drag gesture: it pans a zoomed photo, and otherwise swipes the pages. */
export default function usePagerDrag(entry, zoom, geometry, onTurnPage) {
  const { pageIndex } = entry;
  const firstIndex = entry.previous ? pageIndex - 1 : pageIndex;
  const lastIndex = entry.next ? pageIndex + 1 : pageIndex;
  const pageWidth = geometry.viewport.width;
  const position = useSharedValue(pageIndex);

  useEffect(() => {
    position.set(withTiming(pageIndex, TRANSITION_TIMING));
  }, [pageIndex, position]);

  const dragGesture = Gesture.Pan()
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      if (scale > 1) {
        zoom.set(
          clampZoom({ scale, x: x + changeX, y: y + changeY }, geometry),
        );
        return;
      }
      const isPastEnd =
        position.get() < firstIndex || position.get() > lastIndex;
      position.set(
        position.get() -
          (changeX / pageWidth) * (isPastEnd ? EDGE_RESISTANCE : 1),
      );
    })
    .onEnd(({ translationX, velocityX }, isComplete) => {
      const travel =
        -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
      const isSwipe =
        isComplete &&
        zoom.get().scale === 1 &&
        Math.abs(travel) > TURN_THRESHOLD;
      const requestedIndex = isSwipe
        ? pageIndex + Math.sign(travel)
        : pageIndex;
      const targetIndex = Math.min(
        lastIndex,
        Math.max(firstIndex, requestedIndex),
      );
      position.set(withTiming(targetIndex, TRANSITION_TIMING));
      if (targetIndex !== pageIndex)
        scheduleOnRN(onTurnPage, targetIndex - pageIndex);
    });

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * pageWidth }],
  }));
  return { dragGesture, trackStyle };
}
