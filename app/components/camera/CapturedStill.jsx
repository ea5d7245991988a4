import { Image } from "expo-image";
import { useEffect, useEffectEvent } from "react";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { DURATIONS, SIZES, SPACING } from "../../theme";
import styles from "./CapturedStill.styles";

// The center of the corner thumbnail, from the viewfinder area's bottom left.
const THUMBNAIL_X = SPACING.section + SIZES.row / 2;
const THUMBNAIL_Y = SIZES.row + SPACING.gap + SIZES.shutter / 2;

/** Covers the preview with the picture, then shrinks into the corner thumbnail. */
export default function CapturedStill({
  capture,
  isFiled,
  area,
  frameSize,
  onFinish,
}) {
  const progress = useSharedValue(0);
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    if (!isFiled) return undefined;
    progress.set(withTiming(1, { duration: DURATIONS.shrink }));
    const timer = setTimeout(() => handleFinish(), DURATIONS.shrink);
    return () => clearTimeout(timer);
  }, [isFiled, progress]);

  // Frees the native bitmap once it is neither on screen nor being saved.
  useEffect(
    () => () => void capture.saved.then(() => capture.picture.release()),
    [capture],
  );

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
    transform: [
      { translateX: progress.get() * (THUMBNAIL_X - area.width / 2) },
      { translateY: progress.get() * (THUMBNAIL_Y + area.height / 2) },
      {
        scale: interpolate(
          progress.get(),
          [0, 1],
          [1, SIZES.row / frameSize.width],
        ),
      },
    ],
  }));

  return (
    <Animated.View style={[styles.still, frameSize, animatedStyle]}>
      <Image
        source={capture.picture}
        cachePolicy="none"
        accessibilityLabel="Photo just taken"
        style={styles.image}
      />
    </Animated.View>
  );
}
