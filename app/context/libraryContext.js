import { createContext, use } from "react";

export const LibraryContext = createContext(null);

/** Returns the open library, which also holds the injected services. */
export function useLibrary() {
  return use(LibraryContext);
}
