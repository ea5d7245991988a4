import { useEffect, useEffectEvent } from "react";
import { useLibrary } from "../context/libraryContext";

/** While `isEnabled`, Android's back button calls `onBack` and nothing else. */
export default function useBackButton(isEnabled, onBack) {
  const { system } = useLibrary();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? system.addBackListener(() => handleBack()) : undefined),
    [isEnabled, system],
  );
}
