// These packages ship only untranspiled or ES module code.
const TRANSPILED_PACKAGES = [
  "@?expo",
  "@?react-native",
  "@react-navigation",
  "@dr.pogodin",
  "@shopify",
  "standard-navigation",
  "image-dimensions",
  "p-limit",
  "p-timeout",
  "sql-template-tag",
  "yocto-queue",
];

const COMMON_CONFIG = {
  roots: ["<rootDir>/test"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGES.join("|")}))`,
    "/node_modules/@react-native/babel-preset/",
  ],
  restoreMocks: true,
};

function createNodeProject(name, directories) {
  return {
    ...COMMON_CONFIG,
    displayName: name,
    testMatch: directories.map((directory) => `**/test/${directory}/*.test.js`),
  };
}

function createPhoneProject(platform) {
  const caller = {
    name: "metro",
    bundler: "metro",
    platform,
    supportsReactCompiler: true,
  };
  return {
    ...COMMON_CONFIG,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/test/phone/*.test.js"],
    transform: { "\\.[jt]sx?$": ["babel-jest", { caller }] },
    setupFilesAfterEnv: ["<rootDir>/test/phone/support/setup.js"],
    // The presets' own mocks would lose their implementations.
    restoreMocks: false,
  };
}

// A zone with daylight saving time, whatever the machine's own.
process.env.TZ = "America/New_York";

module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: [
    createNodeProject("unit", ["library", "search", "utils"]),
    createPhoneProject("ios"),
    createPhoneProject("android"),
    createNodeProject("release", ["release"]),
  ],
};
