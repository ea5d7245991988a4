const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidSourceFile = require("./withAndroidSourceFile");

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="."/>
    <exclude domain="file" path="."/>
    <exclude domain="database" path="."/>
    <exclude domain="sharedpref" path="."/>
    <exclude domain="external" path="."/>
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="library"/>
  </device-transfer>
</data-extraction-rules>
`;

/** On Android 12+, allows phone-to-phone transfer but no cloud backup. */
module.exports = function withDeviceTransferOnly(config) {
  const configWithRules = withAndroidSourceFile(
    config,
    "main/res/xml/data_extraction_rules.xml",
    DATA_EXTRACTION_RULES,
  );
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
};
