import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useRef, useState } from "react";
import { useStore } from "zustand";
import { useLibrary } from "../../context/libraryContext";
import { hideToast, showToast } from "../../context/toastStore";
import { MAX_UNSAVED_CAPTURES } from "../../library/saving/captureQueue";
import { INBOX_ID } from "../../library/schema";
import { SIZES } from "../../theme";
import useCaptureFiling from "./useCaptureFiling";

const INBOX = { id: INBOX_ID, name: "Inbox" };

const selectIsQueueFull = ({ captures }) =>
  captures.length >= MAX_UNSAVED_CAPTURES;

function showCameraError() {
  showToast("The camera couldn’t take that photo. Try again.", {
    bottomOffset: SIZES.cameraControls,
  });
}

/** Drives the shutter and quick-save buttons for a useCameraSession. */
export default function useCaptureFlow(session) {
  const { captureQueue } = useLibrary();
  const isQueueFull = useStore(captureQueue.store, selectIsQueueFull);
  const { promptForChoice, finishCapture } = useCaptureFiling();
  const [pinnedFolder, setPinnedFolder] = useState(null);
  const [still, setStill] = useState(null);
  const [pressCount, setPressCount] = useState(0);
  const [isExposing, setIsExposing] = useState(false);
  // Overlapping captures throw on iOS, and state would update too late.
  const isLocked = useRef(false);

  async function exposePicture() {
    if (isLocked.current) return null;
    isLocked.current = true;
    setIsExposing(true);
    setPressCount((count) => count + 1);
    impactAsync(ImpactFeedbackStyle.Light);
    // The previous capture's "Saved" must not be read as this one's.
    hideToast();
    const picture = await session.capturePicture().catch(showCameraError);
    isLocked.current = false;
    setIsExposing(false);
    return picture;
  }

  async function captureIntoFolder(folder) {
    const picture = await exposePicture();
    if (!picture) return;
    const capture = captureQueue.enqueueCapture(picture, folder.id);
    setStill({ capture, isFiled: true });
    finishCapture(capture, folder, {});
  }

  async function captureWithSheet() {
    const picture = await exposePicture();
    if (!picture) return;
    const capture = captureQueue.enqueueCapture(picture, INBOX.id);
    setStill({ capture, isFiled: false });
    const choice = await promptForChoice(capture);
    setStill({ capture, isFiled: true });
    if (choice.keepsFiling) setPinnedFolder(choice.folder);
    finishCapture(capture, INBOX, choice);
  }

  return {
    canCapture: session.isReady && !isExposing && !isQueueFull,
    pressShutter: () =>
      pinnedFolder ? captureIntoFolder(pinnedFolder) : captureWithSheet(),
    saveToInbox: () => captureIntoFolder(INBOX),
    pressCount,
    pinnedFolder,
    unpinFolder: () => setPinnedFolder(null),
    still,
    clearStill: () => setStill(null),
  };
}
