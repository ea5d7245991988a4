import { Camera, PermissionStatus } from "expo-camera";
import { useEffect, useRef, useState } from "react";
import useIsForeground from "../useIsForeground";

/**
 * Returns whether camera permission is granted, or null while unknown. It is
 * checked again on each foreground, as the user may return from Settings.
 */
export default function useCameraAccess() {
  const isForeground = useIsForeground();
  const [isGranted, setIsGranted] = useState(null);
  // Android's prompt backgrounds the app, so an unguarded request would loop.
  const hasPrompted = useRef(false);

  useEffect(() => {
    async function resolvePermission() {
      const { granted, canAskAgain, status } =
        await Camera.getCameraPermissionsAsync();
      const mayPrompt =
        status === PermissionStatus.UNDETERMINED ||
        (canAskAgain && !hasPrompted.current);
      if (granted || !mayPrompt) return granted;
      hasPrompted.current = true;
      return (await Camera.requestCameraPermissionsAsync()).granted;
    }
    if (isForeground)
      resolvePermission().then(setIsGranted, () => setIsGranted(false));
  }, [isForeground]);

  return isGranted;
}
