import { createHash, randomUUID } from "node:crypto";
import {
  createJpeg,
  getJpegSize,
  getRenderedSize,
  PICTURE,
} from "../../support/images";
import { createLine } from "../../support/stubs";
import { FileSystem, readFile, writeCacheFile } from "./nativeFileSystem";
import { ExpoSQLite } from "./nativeSqlite";

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
export const DENIED = { status: "denied", granted: false, canAskAgain: false };
export const UNDETERMINED = {
  status: "undetermined",
  granted: false,
  canAskAgain: true,
};

export const unreleasedObjects = new Set();

function createSharedObject(fields) {
  const sharedObject = Object.assign(new globalThis.expo.SharedRef(), fields, {
    nativeRefType: "image",
    release: () => unreleasedObjects.delete(sharedObject),
  });
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function createManipulatorContext(source) {
  const transform = {};
  return createSharedObject({
    resize: (size) => Object.assign(transform, { size }),
    rotate: (rotation) => Object.assign(transform, { rotation }),
    async renderAsync() {
      const size = getRenderedSize(
        typeof source === "string" ? getJpegSize(readFile(source)) : source,
        transform,
      );
      const saveAsync = async () => ({
        ...size,
        uri: writeCacheFile(
          `ImageManipulator/${randomUUID()}.jpg`,
          createJpeg(size),
        ),
      });
      return createSharedObject({ saveAsync });
    },
  });
}

function createMlKitResult(text) {
  const { corners, words } = createLine(text, 0, 0);
  const elements = words.map((word) => ({
    text: word.text,
    cornerPoints: word.corners,
  }));
  return {
    text,
    blocks: [{ lines: [{ text, cornerPoints: corners, elements }] }],
  };
}

export const takePicture = jest.fn(async () => createSharedObject(PICTURE));

class Asset {
  static create = jest.fn(async () => {});

  constructor(id) {
    this.id = id;
  }

  async getCreationTime() {
    if (this.id !== "ph://ASSET-1")
      throw new Error(`no asset has id ${this.id}`);
    return new Date("2018-06-07 12:00").getTime();
  }
}

export const EXPO_MODULES = {
  FileSystem,
  ExpoSQLite,
  ExpoCamera: {
    getCameraPermissionsAsync: jest.fn(async () => GRANTED),
    requestCameraPermissionsAsync: jest.fn(async () => GRANTED),
    ViewPrototypes: {
      ExpoCamera: { takePicture, takePictureRef: takePicture },
    },
  },
  ExpoCrypto: {
    randomUUID,
    digest: (algorithm, output, data) =>
      output.set(createHash(algorithm).update(data).digest()),
  },
  ExpoHaptics: { impactAsync: jest.fn(), selectionAsync: jest.fn() },
  ExpoImageManipulator: { manipulate: createManipulatorContext },
  ExpoLocalization: { getLocales: jest.fn(() => [{ languageCode: "en" }]) },
  ExpoMediaLibraryNext: {
    Asset,
    Album: class {},
    Query: class {},
    requestPermissionsAsync: jest.fn(async () => GRANTED),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  ExponentImagePicker: {
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(async () => null),
  },
};

export const REACT_NATIVE_MODULES = {
  ReactNativeFs: {
    getConstants: () => ({}),
    addListener() {},
    removeListeners() {},
    mkdir: jest.fn(async () => {}),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true })),
  },
  TextRecognition: {
    recognize: jest.fn(async () => createMlKitResult("FURNACE FILTER")),
  },
};
