import { createContext, use } from "react";

// Sheets render outside the navigator and always count as focused.
export const ScreenFocusContext = createContext(true);

export function useScreenFocus() {
  return use(ScreenFocusContext);
}
