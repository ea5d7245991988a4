import testConfig from "../playwright.config";

export default {
  ...testConfig,
  testDir: ".",
  testMatch: "screenshots.js",
  timeout: 240_000,
  use: { ...testConfig.use, deviceScaleFactor: 2 },
};
