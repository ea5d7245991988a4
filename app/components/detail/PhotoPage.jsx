import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { fitSize, IDENTITY_ZOOM } from "../../utils/zoom";
import StoredImage from "../ui/StoredImage";
import styles from "./PhotoPage.styles";
import WordHighlights from "./WordHighlights";

export default function PhotoPage({
  photo,
  viewport,
  pageIndex,
  isCurrent,
  zoom,
  matchRanges,
}) {
  const size = fitSize(photo, viewport);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : IDENTITY_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <View style={[styles.page, { left: pageIndex * viewport.width }]}>
      <Animated.View
        testID={isCurrent ? "current-photo" : undefined}
        style={[size, zoomStyle]}
      >
        <StoredImage path={photo.thumbUri} style={styles.image} />
        <StoredImage
          path={photo.fileUri}
          allowDownscaling={!isCurrent}
          style={styles.image}
        />
        {isCurrent && (
          <WordHighlights
            wordBoxes={photo.wordBoxes}
            matchRanges={matchRanges}
            scale={size.width / photo.width}
          />
        )}
      </Animated.View>
    </View>
  );
}
