import { createContext, use } from "react";

export const DisplayContext = createContext(null);

/** Returns the app's `width`, `height`, `fontScale` and `isLargeText`. */
export function useDisplay() {
  return use(DisplayContext);
}
