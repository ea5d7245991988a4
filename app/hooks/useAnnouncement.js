import { useEffect } from "react";
import { useLibrary } from "../context/libraryContext";

// Long enough that typing does not queue an announcement per key.
const DEBOUNCE_MS = 500;

/** Has the screen reader speak `text` once it stops changing. */
export default function useAnnouncement(text) {
  const { system } = useLibrary();
  useEffect(() => {
    if (!text) return undefined;
    const timer = setTimeout(system.announceText, DEBOUNCE_MS, text);
    return () => clearTimeout(timer);
  }, [system, text]);
}
