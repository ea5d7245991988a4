import { readZip } from "../support/zip";
import { captureDownload, interceptRecognition } from "./support/data";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app, page }) => {
  await interceptRecognition(page, "hang");
  await app.launchApp({
    pictures: [{ title: "ONE" }, { title: "TWO", folder: "a/b" }],
  });
  await app.pressButtons("Menu", "Settings");
});

test("a toggle outlasts a restart", async ({ app }) => {
  const toggle = app.getByRole("switch", /^Anonymous usage statistics/);
  await toggle.tap();
  await expect(toggle).not.toBeChecked();
  await app.launchApp();
  await app.pressButtons("Menu", "Settings");
  await expect(toggle).not.toBeChecked();
});

test("storage used is shown", async ({ app }) => {
  await expect(app.getText(/^\d{3} KB$/)).toBeVisible();
});

test("re-running recognition shows its progress", async ({ app }) => {
  await app.pressButtons(/^Re-run text recognition/);
  await expect(app.getText("Reading text… 0 of 2")).toBeVisible();
});

test("Export everything has a directory for each folder", async ({ app }) => {
  const { bytes } = await captureDownload(app, /^Export everything/);
  const directories = Object.keys(await readZip(bytes)).map(
    (path) => path.split("/")[0],
  );
  expect(directories).toEqual(["Inbox", "Inbox", "a b", "a b"]);
});
