import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { DURATIONS } from "../../theme";
import styles from "./CaptureBlink.styles";

const HALF_BLINK = { duration: DURATIONS.blink / 2 };

/** Blinks each time `pressCount` increases. */
export default function CaptureBlink({ pressCount }) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    if (pressCount > 0)
      opacity.set(
        withSequence(withTiming(1, HALF_BLINK), withTiming(0, HALF_BLINK)),
      );
  }, [opacity, pressCount]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      testID="capture-blink"
      style={[styles.blink, animatedStyle]}
    />
  );
}
