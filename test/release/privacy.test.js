import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { runExpo } from "../../dev/node/expo";
import { ROOT_DIRECTORY } from "../../dev/node/paths";
import { createTemporaryDirectory } from "../support/directories";

const MAIN_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const RELEASE_MANIFEST = "android/app/src/release/AndroidManifest.xml";

const projectDirectory = createTemporaryDirectory();
const readProjectFile = (filePath) =>
  readFileSync(path.resolve(projectDirectory, filePath), "utf8");

function listLibraryManifests() {
  return execFileSync("npm", ["ls", "--all", "--omit=dev", "--parseable"], {
    encoding: "utf8",
  })
    .trim()
    .split("\n")
    .map((directory) =>
      path.join(directory, "android/src/main/AndroidManifest.xml"),
    )
    .filter(existsSync);
}

/** Merges permissions as Gradle does: a removal overrides any declaration. */
function mergePermissions(appManifests) {
  const [declared, removed] = [new Set(), new Set()];
  const xml = [...appManifests, ...listLibraryManifests()]
    .map(readProjectFile)
    .join("");
  for (const [element, name] of xml.matchAll(
    /<uses-permission[^>]*name="[\w.]*\.(\w+)"[^>]*>/g,
  )) {
    (element.includes('tools:node="remove"') ? removed : declared).add(name);
  }
  return [...declared].filter((name) => !removed.has(name)).sort();
}

// Generates into a copy, so that a developer's own native projects stay intact.
beforeAll(() => {
  for (const name of [
    "package.json",
    "app.json",
    "index.js",
    "assets",
    "plugins",
  ]) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  runExpo(projectDirectory, ["prebuild", "--no-install"]);
});

describe("Android", () => {
  test("the release has no internet, microphone, location, overlay or media permission", () => {
    expect(mergePermissions([MAIN_MANIFEST, RELEASE_MANIFEST])).toEqual([
      "ACCESS_NETWORK_STATE", // Declared by expo-image; allows no connection.
      "CAMERA",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE", // Saves to the photo library before Android 13.
    ]);
  });

  test("a debug build keeps INTERNET", () => {
    expect(mergePermissions([MAIN_MANIFEST])).toContain("INTERNET");
  });

  test("cloud backup is off", () => {
    expect(readProjectFile(MAIN_MANIFEST)).toContain(
      'android:allowBackup="false"',
    );
  });

  test("the library may move only by device transfer", () => {
    expect(readProjectFile(MAIN_MANIFEST)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
    const [cloudRules, transferRules] = readProjectFile(
      "android/app/src/main/res/xml/data_extraction_rules.xml",
    ).split("<device-transfer>");
    expect(cloudRules).toContain('<exclude domain="file" path="."/>');
    expect(transferRules).toContain('<include domain="file" path="library"/>');
  });

  test.each(["splashscreen_background", "activityBackground"])(
    "%s is black",
    (colorName) => {
      expect(
        readProjectFile("android/app/src/main/res/values/colors.xml"),
      ).toContain(`<color name="${colorName}">#000000</color>`);
    },
  );
});

describe("iOS", () => {
  const readInfoPlist = () => readProjectFile("ios/Tansu/Info.plist");

  test("only the camera and photos are declared, in the app's own words", () => {
    const descriptions = [
      ...readInfoPlist().matchAll(
        /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g,
      ),
    ];
    expect(
      Object.fromEntries(descriptions.map((match) => match.slice(1))),
    ).toEqual({
      Camera: expect.stringContaining("Tansu"),
      PhotoLibrary: expect.stringContaining("Tansu"),
      PhotoLibraryAdd: expect.stringContaining("Tansu"),
    });
  });

  test("the documents directory is not exposed to the Files app", () => {
    expect(readInfoPlist()).not.toContain("UIFileSharingEnabled");
  });

  test("there is no iCloud or other entitlement", () => {
    expect(readProjectFile("ios/Tansu/Tansu.entitlements")).not.toContain(
      "<key>",
    );
  });
});
