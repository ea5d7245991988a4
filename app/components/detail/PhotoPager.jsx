import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import usePagerDrag from "../../hooks/detail/usePagerDrag";
import usePhotoZoom from "../../hooks/detail/usePhotoZoom";
import { SIZES } from "../../theme";
import { getPhotoLabel } from "../../utils/labels";
import { fitSize } from "../../utils/zoom";
import IconButton from "../ui/IconButton";
import PhotoPage from "./PhotoPage";
import styles from "./PhotoPager.styles";

/** Shows the current photo of `entry` between its two neighbors. */
export default function PhotoPager({
  entry,
  viewport,
  matchRanges,
  onTurnPage,
}) {
  const { previous, photo, next, pageIndex } = entry;
  const geometry = { viewport, content: fitSize(photo, viewport) };
  const { zoom, zoomGestures, toggleCenterZoom } = usePhotoZoom(
    geometry,
    photo.fileUri,
  );
  const { dragGesture, trackStyle } = usePagerDrag(
    entry,
    zoom,
    geometry,
    onTurnPage,
  );

  const renderPage = (pagePhoto, slotIndex) =>
    pagePhoto && (
      <PhotoPage
        key={pagePhoto.id}
        photo={pagePhoto}
        viewport={viewport}
        pageIndex={pageIndex + slotIndex - 1}
        isCurrent={pagePhoto === photo}
        zoom={zoom}
        matchRanges={matchRanges}
      />
    );

  return (
    <>
      <GestureDetector
        gesture={Gesture.Simultaneous(dragGesture, ...zoomGestures)}
      >
        <View
          accessible
          role="img"
          aria-label={getPhotoLabel(photo)}
          collapsable={false}
          style={styles.pager}
        >
          <Animated.View style={[styles.track, trackStyle]}>
            {[previous, photo, next].map(renderPage)}
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon="expand"
        iconSize={SIZES.mediumIcon}
        label="Zoom in or out"
        onPress={toggleCenterZoom}
        style={styles.zoomButton}
      />
    </>
  );
}
