import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDisplay } from "../../context/displayContext";
import { useLibrary } from "../../context/libraryContext";
import { hideToast, useToastStore } from "../../context/toastStore";
import { SIZES, SPACING } from "../../theme";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import styles from "./Toast.styles";

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 7000;
const MAX_SCALE = 1.8;
// Clears a toolbar and Home's camera button.
const DEFAULT_BOTTOM_OFFSET = SIZES.shutter + SPACING.section + SPACING.gap;

export default function Toast({ isAboveSheet }) {
  const toast = useToastStore((state) => state.toast);
  const { system } = useLibrary();
  const { isLargeText } = useDisplay();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    system.announceText(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [system, toast]);

  if (!toast) return null;
  const { message, action, bottomOffset = DEFAULT_BOTTOM_OFFSET } = toast;
  const position = isAboveSheet
    ? { top: insets.top + SPACING.gap }
    : { bottom: insets.bottom + bottomOffset };

  function handleAction() {
    hideToast();
    action.onPress();
  }

  return (
    <View
      testID="toast"
      style={[styles.toast, isLargeText && styles.stacked, position]}
    >
      <AppText maxScale={MAX_SCALE} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="plain"
          title={action.label}
          maxScale={MAX_SCALE}
          onPress={handleAction}
        />
      )}
    </View>
  );
}
