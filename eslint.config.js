const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const globals = require("globals");

// A layer imports only from the layers after it.
const LAYERS = [
  ["screens"],
  ["components", "hooks"],
  ["context"],
  ["library"],
  ["search"],
  ["utils"],
].map((names) => names.map((name) => `./app/${name}`));

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  { target: ["./app", "./index.js"], from: ["./dev", "./test"] },
  {
    target: [...LAYERS.flat(), "./app/App.jsx"],
    from: ["./app/device", "./app/services"],
    message: "Services are injected by the entry point.",
  },
  { target: "./dev", from: "./app/device" },
];

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Intl", property: "Segmenter" },
  { object: "crypto", property: "randomUUID" },
].map((api) => ({ ...api, message: "Hermes does not implement it." }));

module.exports = defineConfig([
  { ignores: [".cache", "**/.expo", "android", "ios", "dev/public/vendor"] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      "import/named": "error",
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-shadow": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["app/**", "index.js"],
    rules: {
      "no-restricted-globals": ["error", "window", "document", "navigator"],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
    },
  },
  {
    files: ["app/library/**", "app/search/**", "app/utils/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(react|expo)($|-)" }] },
      ],
    },
  },
  {
    files: ["*.config.js", "dev/**", "plugins/**", "test/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["dev/public/**"],
    rules: { "import/no-unresolved": ["error", { ignore: ["^/vendor/"] }] },
  },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
]);
