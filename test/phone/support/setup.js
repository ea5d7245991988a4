// Replaces only native modules, so that every library's JavaScript still runs.
import "react-native-gesture-handler/jestSetup";
import { NativeModules } from "react-native";
import { EXPO_MODULES, REACT_NATIVE_MODULES } from "./nativeModules";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const stubMeasurement = (height) => () => ({
    x: 0,
    y: 0,
    width: 390,
    height,
  });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: stubMeasurement(800),
    measureFirstChildLayout: stubMeasurement(800),
    measureItemLayout: stubMeasurement(150),
  };
});

jest.mock("expo/devtools", () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));

// Cache and toast timers outlive a test, and must not keep the process alive.
const { setTimeout: startTimer } = globalThis;
globalThis.setTimeout = (callback, delay, ...parameters) => {
  const timer = startTimer(callback, delay, ...parameters);
  return delay > 1000 ? timer.unref() : timer;
};

const expoModulesCore = jest.requireMock("expo-modules-core");
for (const methodName of [
  "requireNativeModule",
  "requireOptionalNativeModule",
]) {
  const requirePresetModule = expoModulesCore[methodName];
  expoModulesCore[methodName] = (name) =>
    EXPO_MODULES[name] ?? requirePresetModule(name);
}
Object.assign(globalThis.expo.modules, EXPO_MODULES);
Object.assign(NativeModules, REACT_NATIVE_MODULES);
