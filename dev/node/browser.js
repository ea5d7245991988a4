import { chromium } from "@playwright/test";
import express from "express";
import { once } from "node:events";
import { existsSync } from "node:fs";
import path from "node:path";
import { buildWeb, WEB_BUILD_DIRECTORY } from "./expo";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const INPUT_PREFIX = "/input";

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};

export const CHROMIUM_ARGUMENTS = ["--disable-gpu", "--disable-quic"];

export function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(
    (directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH.",
    );
  return executablePath;
}

export function getInputUrl(fileName) {
  return `${INPUT_PREFIX}/${encodeURIComponent(fileName)}`;
}

/** Builds and serves the dev entry, and `inputDirectory` under /input. */
export async function startWebServer(inputDirectory) {
  buildWeb();
  const app = express().use(express.static(WEB_BUILD_DIRECTORY));
  if (inputDirectory) app.use(INPUT_PREFIX, express.static(inputDirectory));
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  server.unref();
  return `http://127.0.0.1:${server.address().port}`;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
}

/** Opens the page that has `window.automation` in place of the app. */
export async function openAutomationPage(page) {
  await page.goto("/?automation");
  await page.waitForFunction(() => window.automation);
}

/** Runs `task(page)` in a temporary on-disk profile, which can hold gigabytes. */
export async function runInBrowser(
  baseURL,
  task,
  { extraArguments = [], ...options } = {},
) {
  const context = await chromium.launchPersistentContext("", {
    ...PHONE_CONTEXT,
    ...options,
    baseURL,
    executablePath: findChromium(),
    args: [...CHROMIUM_ARGUMENTS, ...extraArguments],
  });
  // tsx wraps named functions in this helper, also those sent to the page.
  await context.addInitScript("globalThis.__name = (value) => value;");
  try {
    return await task(context.pages()[0]);
  } finally {
    await context.close();
  }
}
