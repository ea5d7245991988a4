import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createJpeg } from "../support/images";
import { readZip } from "../support/zip";
import {
  FileSystem,
  listFileUris,
  readFile,
  writeCacheFile,
} from "./support/nativeFileSystem";
import {
  DENIED,
  EXPO_MODULES,
  REACT_NATIVE_MODULES,
} from "./support/nativeModules";
import {
  expectText,
  launchApp,
  pressControls,
  quickSavePhotos,
  waitUntil,
} from "./support/phoneApp";

const { ExpoMediaLibraryNext, ExponentImagePicker, ExpoSharing } = EXPO_MODULES;
const { RNShare } = REACT_NATIVE_MODULES;

const CACHED_JPEG = expect.stringMatching(/^file:\/\/\/mock\/cache\/.+\.jpg$/);

function expectNoErrorToast() {
  expect(screen.queryByText(/couldn’t|didn’t/)).toBeNull();
}

describe("import", () => {
  function createPickerResult(fields) {
    const uri = writeCacheFile("ImagePicker/picked.jpg", createJpeg());
    return {
      canceled: false,
      assets: [{ uri, fileName: "IMG-20220314-WA0003.jpg", ...fields }],
    };
  }

  async function pickFromLibrary(result) {
    ExponentImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(result);
    await pressControls("Menu", "Import");
  }

  async function importAndOpen(fields) {
    await launchApp();
    await pickFromLibrary(createPickerResult(fields));
    await pressControls("Import 1 photo", "Open Inbox", /^Photo, /);
  }

  test("uses the picker's EXIF date and leaves nothing in the cache", async () => {
    await importAndOpen({ exif: { DateTimeOriginal: "2021:05:03 23:30:00" } });
    await expectText("3 May 2021");
    expect(listFileUris(FileSystem.cacheDirectory)).toEqual([]);
  });

  test("falls back to the library's date on iOS and the file name on Android", async () => {
    await importAndOpen({ assetId: "ASSET-1" });
    await expectText(
      Platform.select({ ios: "7 June 2018", android: "14 March 2022" }),
    );
  });

  test("continues if reading the library is denied", async () => {
    if (Platform.OS === "ios")
      ExpoMediaLibraryNext.requestPermissionsAsync.mockResolvedValueOnce(
        DENIED,
      );
    await importAndOpen({ assetId: "ASSET-1" });
    await expectText("14 March 2022");
  });

  test("stays on Home if the picker is cancelled", async () => {
    await launchApp();
    await pickFromLibrary({ canceled: true, assets: null });
    await expectText("No photos yet");
    expectNoErrorToast();
  });

  test("resumes a pick that outlived the app", async () => {
    ExponentImagePicker.getPendingResultAsync.mockResolvedValueOnce(
      createPickerResult(),
    );
    await launchApp();
    await pressControls("Import 1 photo");
    await expectText("1 photo imported");
  });
});

describe("with two photos selected", () => {
  beforeEach(async () => {
    await launchApp();
    await quickSavePhotos(2);
    await pressControls("Inbox, 2 photos", "Select", "Select all");
    await expectText("2 selected");
  });

  test("one photo is shared through expo-sharing", async () => {
    await pressControls(/^Photo, /, "Share");
    await waitUntil(() =>
      expect(ExpoSharing.shareAsync).toHaveBeenCalledWith(
        CACHED_JPEG,
        expect.objectContaining({ mimeType: "image/jpeg" }),
      ),
    );
  });

  test("both are shared from the cache, and dismissing the sheet is no error", async () => {
    RNShare.open.mockResolvedValueOnce({ success: false });
    await pressControls("Share");
    await waitUntil(() =>
      expect(RNShare.open).toHaveBeenCalledWith(
        expect.objectContaining({ urls: [CACHED_JPEG, CACHED_JPEG] }),
      ),
    );
    expectNoErrorToast();
  });

  test("export writes a ZIP to the picked directory", async () => {
    const directory = new FileSystem.FileSystemDirectory(
      `${FileSystem.documentDirectory}picked`,
    );
    directory.create();
    FileSystem.pickDirectoryAsync.mockResolvedValueOnce(directory);
    await pressControls("Export");
    await expectText(/^Exported Inbox .*\.zip$/);
    const [archiveUri] = listFileUris(directory.uri);
    expect(Object.keys(await readZip(readFile(archiveUri)))).toHaveLength(4);
  });

  test("cancelling the directory picker is no error", async () => {
    const code = Platform.select({
      ios: "ERR_FILE_PICKING_CANCELLED",
      android: "ERR_PICKER_CANCELLED",
    });
    FileSystem.pickDirectoryAsync.mockRejectedValueOnce({ code });
    await pressControls("Export");
    expect(FileSystem.pickDirectoryAsync).toHaveBeenCalled();
    expectNoErrorToast();
  });
});
