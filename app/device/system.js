import { AccessibilityInfo, BackHandler, Linking } from "react-native";

export function openSettings() {
  return Linking.openSettings();
}

/** The most recently added listener consumes Android's back button. */
export function addBackListener(listener) {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

export function announceText(text) {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

export function focusView(view) {
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
