import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useDisplay } from "../context/displayContext";
import { TRANSITION_TIMING } from "./timing";

const DRAG_ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

/** Slides a sheet in and out, and lets a downward drag dismiss it. */
export default function useSheetMotion(isClosing, onDismiss) {
  const { height } = useDisplay();
  const visibility = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    visibility.set(withTiming(isClosing ? 0 : 1, TRANSITION_TIMING));
  }, [isClosing, visibility]);

  const createDragGesture = () =>
    Gesture.Pan()
      .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
      .onUpdate(({ translationY }) => {
        "worklet";
        dragDistance.set(Math.max(0, translationY));
      })
      .onEnd(({ translationY, velocityY }) => {
        "worklet";
        if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
          scheduleOnRN(onDismiss);
        }
        dragDistance.set(withTiming(0, TRANSITION_TIMING));
      });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - visibility.get()) * height + dragDistance.get() },
    ],
  }));
  return { createDragGesture, backdropStyle, panelStyle };
}
