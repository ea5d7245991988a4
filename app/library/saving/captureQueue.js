import { createStore } from "zustand/vanilla";
import { getDeviceCaptureTime } from "../../utils/dates";
import { trackEvent } from "../settings";
import { abandonSave, savePhoto } from "./savePhoto";

// Each unsaved capture holds a decoded bitmap in memory.
export const MAX_UNSAVED_CAPTURES = 3;

/**
 * Saves camera pictures in order. `store` holds the unsaved `captures` and the
 * `error` that paused the queue until a retry or discard.
 */
export function createCaptureQueue(library) {
  const store = createStore(() => ({
    captures: [],
    error: null,
    isSaving: false,
  }));

  async function saveCaptures() {
    if (store.getState().isSaving) return;
    store.setState({ isSaving: true });
    try {
      while (store.getState().captures.length > 0) {
        const [capture] = store.getState().captures;
        await savePhoto(library, capture.picture, capture.metadata);
        store.setState(({ captures }) => ({
          captures: captures.slice(1),
          error: null,
        }));
        capture.resolveSaved(true);
        trackEvent(library, "capture");
      }
      store.setState({ isSaving: false });
    } catch (error) {
      store.setState({ error, isSaving: false });
    }
  }

  /** The result's `saved` resolves to true once stored, false if discarded. */
  function enqueueCapture(picture, folderId) {
    const id = library.createId();
    const capture = {
      id,
      picture,
      metadata: { id, folderId, source: "camera", ...getDeviceCaptureTime() },
    };
    capture.saved = new Promise((resolve) => {
      capture.resolveSaved = resolve;
    });
    store.setState(({ captures }) => ({ captures: [...captures, capture] }));
    if (!store.getState().error) saveCaptures();
    return capture;
  }

  async function discardCaptures() {
    const { captures, isSaving } = store.getState();
    if (isSaving) return;
    store.setState({ captures: [], error: null });
    for (const capture of captures) {
      await abandonSave(library, capture.id);
      capture.resolveSaved(false);
    }
  }

  return {
    store,
    enqueueCapture,
    retryCaptures: saveCaptures,
    discardCaptures,
  };
}
