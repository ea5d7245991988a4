import { Easing } from "react-native-reanimated";
import { DURATIONS } from "../theme";

// Reanimated skips timed animations when the system's Reduce Motion is on.
export const TRANSITION_TIMING = {
  duration: DURATIONS.transition,
  easing: Easing.out(Easing.cubic),
};
