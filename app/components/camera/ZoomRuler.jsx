import Slider from "@react-native-community/slider";
import { selectionAsync } from "expo-haptics";
import { View } from "react-native";
import { useStore } from "zustand";
import { ZOOM_STEP_COUNT } from "../../context/cameraZoomStore";
import { COLORS, SIZES } from "../../theme";
import IconButton from "../ui/IconButton";
import styles from "./ZoomRuler.styles";

const STEPS_PER_TICK = 4;
const TICKS_PER_MAJOR_TICK = 5;
const STEPS_PER_PRESS = 10;

const TICKS = Array.from(
  { length: ZOOM_STEP_COUNT / STEPS_PER_TICK + 1 },
  (_, index) => (
    <View
      key={index}
      style={[
        styles.tick,
        index % TICKS_PER_MAJOR_TICK === 0 && styles.longTick,
      ]}
    />
  ),
);

/** A transparent slider over ticks and a needle. */
export default function ZoomRuler({ zoomStore }) {
  const { zoomStep, setZoomStep } = useStore(zoomStore);

  function changeZoom(step) {
    if (
      Math.floor(step / STEPS_PER_TICK) !==
      Math.floor(zoomStep / STEPS_PER_TICK)
    )
      selectionAsync();
    setZoomStep(step);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        iconSize={SIZES.mediumIcon}
        tone="muted"
        label="Zoom out"
        onPress={() => changeZoom(zoomStep - STEPS_PER_PRESS)}
      />
      <View style={styles.ruler}>
        <View style={styles.ticks}>
          {TICKS}
          <View
            style={[
              styles.needle,
              { left: `${(100 * zoomStep) / ZOOM_STEP_COUNT}%` },
            ]}
          />
        </View>
        <Slider
          accessibilityLabel="Zoom"
          aria-valuemin={0}
          aria-valuemax={ZOOM_STEP_COUNT}
          aria-valuenow={zoomStep}
          value={zoomStep}
          maximumValue={ZOOM_STEP_COUNT}
          onValueChange={changeZoom}
          tapToSeek
          minimumTrackTintColor={COLORS.transparent}
          maximumTrackTintColor={COLORS.transparent}
          thumbTintColor={COLORS.transparent}
          style={styles.slider}
        />
      </View>
      <IconButton
        icon="add"
        iconSize={SIZES.mediumIcon}
        tone="muted"
        label="Zoom in"
        onPress={() => changeZoom(zoomStep + STEPS_PER_PRESS)}
      />
    </View>
  );
}
