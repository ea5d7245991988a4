import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { createElement } from "react";
import { AppRegistry, AppState } from "react-native";
import { useSheetStore } from "../../../app/context/sheetStore";
import { hideToast } from "../../../app/context/toastStore";
import { FileSystem } from "./nativeFileSystem";

const WAIT_OPTIONS = { timeout: 20_000 };

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("../../../index");
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}

const RootComponent = loadRootComponent();

beforeEach(() => {
  // Saving and recognition update the screen at any time, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  FileSystem.__resetMockFileSystem();
  AppState.currentState = "active";
  useSheetStore.setState({ sheets: [] });
  hideToast();
});

export const waitUntil = (assertion) => waitFor(assertion, WAIT_OPTIONS);

export async function expectText(text) {
  expect(await screen.findByText(text, {}, WAIT_OPTIONS)).toBeOnTheScreen();
}

/** Presses the first enabled control with each label, in turn. */
export async function pressControls(...labels) {
  for (const label of labels) {
    await waitUntil(() =>
      expect(screen.getAllByLabelText(label)[0]).toBeEnabled(),
    );
    await act(async () =>
      fireEvent.press(screen.getAllByLabelText(label)[0], { nativeEvent: {} }),
    );
  }
}

/** Renders the component that index.js registers. */
export async function launchApp() {
  render(createElement(RootComponent));
  await screen.findByLabelText(
    /^Inbox, /,
    { includeHiddenElements: true },
    WAIT_OPTIONS,
  );
}

export function findCameraView() {
  return screen.root.findAll(
    ({ type }) => type === "ViewManagerAdapter_ExpoCamera",
  )[0];
}

export async function emitCameraEvent(eventName) {
  await waitUntil(() => expect(findCameraView()).toBeDefined());
  fireEvent(findCameraView(), eventName, { nativeEvent: {} });
}

export async function openCamera() {
  await pressControls("Open camera");
  await emitCameraEvent("cameraReady");
}

export async function quickSavePhotos(photoCount) {
  await openCamera();
  for (let index = 0; index < photoCount; index++) {
    await pressControls("Quick-save to Inbox");
    await expectText("Saved to Inbox");
  }
  await pressControls("Close camera");
}

export function setAppState(state) {
  AppState.currentState = state;
  const subscriptions = [...AppState.addEventListener.mock.calls];
  return act(async () =>
    subscriptions.forEach(([, listener]) => listener(state)),
  );
}
