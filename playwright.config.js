import { defineConfig } from "@playwright/test";
import {
  CHROMIUM_ARGUMENTS,
  findChromium,
  PHONE_CONTEXT,
} from "./dev/node/browser";
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from "./dev/node/paths";

export default defineConfig({
  testDir: "test/browser",
  outputDir: `${CACHE_DIRECTORY}/playwright`,
  globalSetup: `${ROOT_DIRECTORY}/test/browser/support/globalSetup.js`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Touch gestures depend on timing. A test that needs its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE_CONTEXT,
    baseURL: process.env.TANSU_BASE_URL,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
});
