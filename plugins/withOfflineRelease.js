const withAndroidSourceFile = require("./withAndroidSourceFile");

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * Removes INTERNET from release builds, which also blocks ML Kit's usage
 * metrics. Debug builds keep the permission to reach Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withAndroidSourceFile(
    config,
    "release/AndroidManifest.xml",
    RELEASE_MANIFEST,
  );
};
