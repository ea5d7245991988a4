import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Linking } from "react-native";
import {
  DENIED,
  EXPO_MODULES,
  REACT_NATIVE_MODULES,
  takePicture,
  UNDETERMINED,
  unreleasedObjects,
} from "./support/nativeModules";
import {
  emitCameraEvent,
  expectText,
  findCameraView,
  launchApp,
  openCamera,
  pressControls,
  quickSavePhotos,
  setAppState,
  waitUntil,
} from "./support/phoneApp";

const {
  ExpoCamera,
  ExpoHaptics,
  ExpoLocalization,
  ExpoMediaLibraryNext,
  ExpoSQLite,
} = EXPO_MODULES;
const { ReactNativeFs, TextRecognition } = REACT_NATIVE_MODULES;

beforeEach(launchApp);

test("the database is in the directory that is excluded from iCloud", () => {
  expect(ReactNativeFs.mkdir).toHaveBeenCalledWith("/mock/document/library", {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(ExpoSQLite.ensureDatabasePathExistsAsync).toHaveBeenCalledWith(
    "file:///mock/document/library/tansu.db",
  );
});

test("a photo is captured, filed, recognized and found", async () => {
  await openCamera();
  await pressControls("Take photo", "New folder");
  fireEvent.changeText(screen.getByLabelText("Folder name"), "Receipts");
  await pressControls("Create and file");
  await expectText("Saved to Receipts");

  await pressControls("Close camera", /^Search/);
  fireEvent.changeText(screen.getByRole("searchbox"), "furn");
  await expectText(/^Image text/);
  await pressControls(/^Photo, .*Receipts, FURNACE FILTER$/);
  await expectText("Text in this photo");
});

test("ML Kit gets the stored file and the script of the phone's language", async () => {
  ExpoLocalization.getLocales.mockReturnValueOnce([{ languageCode: "ja" }]);
  await quickSavePhotos(1);
  const storedUri = expect.stringMatching(
    /^file:\/\/\/mock\/document\/library\/photos\/.+\.jpg$/,
  );
  await waitUntil(() =>
    expect(TextRecognition.recognize).toHaveBeenCalledWith(
      storedUri,
      "Japanese",
    ),
  );
});

test("the shutter requests an unencoded picture, with a light haptic", async () => {
  await quickSavePhotos(1);
  expect(takePicture).toHaveBeenCalledWith(
    expect.objectContaining({ pictureRef: true }),
  );
  expect(ExpoHaptics.impactAsync).toHaveBeenCalledWith("light");
});

test("every native image is released after saving", async () => {
  unreleasedObjects.clear();
  await quickSavePhotos(2);
  await waitUntil(() => expect(unreleasedObjects.size).toBe(0));
});

test("the toast is announced", async () => {
  await quickSavePhotos(1);
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith("Saved to Inbox", { queue: true });
});

test("the shutter is disabled until the camera is ready", async () => {
  await pressControls("Open camera");
  expect(screen.getByLabelText("Take photo")).toBeDisabled();
});

test("flash, torch and zoom reach the native view", async () => {
  await openCamera();
  await pressControls("Flash", "Torch", "Zoom in");
  expect(findCameraView().props).toMatchObject({
    flashMode: "on",
    enableTorch: true,
    zoom: 0.1,
  });
});

test("the camera is released in the background", async () => {
  await openCamera();
  await setAppState("background");
  expect(findCameraView()).toBeUndefined();
});

test("a failed exposure is reported", async () => {
  takePicture.mockRejectedValueOnce(new Error("Failed to capture image"));
  await openCamera();
  await pressControls("Take photo");
  await expectText("The camera couldn’t take that photo. Try again.");
});

test("the hardware back button dismisses the File Sheet into the Inbox", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await openCamera();
  await pressControls("Take photo");
  await expectText("File in…");
  const [, handleBackPress] = addEventListener.mock.lastCall;
  await act(async () => expect(handleBackPress()).toBe(true));
  await expectText("Saved to Inbox");
});

describe("camera permission", () => {
  beforeEach(async () => {
    ExpoCamera.getCameraPermissionsAsync.mockResolvedValueOnce(UNDETERMINED);
    ExpoCamera.requestCameraPermissionsAsync.mockResolvedValueOnce(DENIED);
    await pressControls("Open camera");
    await expectText("Camera access is off");
  });

  test("is requested on first opening", () => {
    expect(ExpoCamera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test("once denied, links to Settings", async () => {
    await pressControls("Open Settings");
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test("once granted in Settings, brings up the camera", async () => {
    await setAppState("background");
    await setAppState("active");
    await emitCameraEvent("cameraReady");
    expect(screen.getByLabelText("Take photo")).toBeEnabled();
  });
});

test("no copy goes to the photo library by default", async () => {
  await quickSavePhotos(1);
  expect(ExpoMediaLibraryNext.requestPermissionsAsync).not.toHaveBeenCalled();
});

describe("with save-to-library on", () => {
  beforeEach(async () => {
    await pressControls(
      "Menu",
      "Settings",
      /^Save captures to photo library/,
      "Back",
    );
    await openCamera();
  });

  test("a capture is copied with write-only permission", async () => {
    await pressControls("Quick-save to Inbox");
    await waitUntil(() =>
      expect(ExpoMediaLibraryNext.Asset.create).toHaveBeenCalledWith(
        expect.stringMatching(/Inbox\.jpg$/),
      ),
    );
    const [writeOnly] =
      ExpoMediaLibraryNext.requestPermissionsAsync.mock.lastCall;
    expect(writeOnly).toBe(true);
  });

  test.each([
    [
      "is denied",
      () =>
        ExpoMediaLibraryNext.requestPermissionsAsync.mockResolvedValueOnce(
          DENIED,
        ),
    ],
    [
      "fails",
      () =>
        ExpoMediaLibraryNext.Asset.create.mockRejectedValueOnce(
          new Error("failed"),
        ),
    ],
  ])(
    "the photo is kept, with a toast, if the copy %s",
    async (_, injectFailure) => {
      injectFailure();
      await pressControls("Quick-save to Inbox");
      await expectText(/^Saved here only\./);
      await pressControls("Close camera", "Inbox, 1 photo");
    },
  );
});
