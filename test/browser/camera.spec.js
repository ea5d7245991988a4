import { dragFinger, getCenter, pinchFingers } from "../../dev/node/touch";
import { expect, test } from "./support/fixtures";

test.beforeEach(({ app }) => app.launchApp());

const getZoomStep = async (app) =>
  Number(await app.getByRole("slider", "Zoom").getAttribute("aria-valuenow"));

test("a pinch moves the zoom slider", async ({ app, page }) => {
  await app.openCamera();
  await pinchFingers(
    page,
    await getCenter(page.getByTestId("viewfinder")),
    30,
    150,
  );
  await expect.poll(() => getZoomStep(app)).toBeGreaterThan(10);
});

test("a pinch continues from the slider's zoom", async ({ app, page }) => {
  await app.openCamera();
  const sliderCenter = await getCenter(app.getByRole("slider", "Zoom"));
  await dragFinger(
    page,
    { ...sliderCenter, x: 80 },
    { ...sliderCenter, x: 310 },
  );
  await expect.poll(() => getZoomStep(app)).toBeGreaterThan(90);
  await pinchFingers(
    page,
    await getCenter(page.getByTestId("viewfinder")),
    150,
    60,
  );
  await expect.poll(() => getZoomStep(app)).toBeLessThan(90);
  expect(await getZoomStep(app)).toBeGreaterThan(40);
});

test("the preview is not mirrored", async ({ app, page }) => {
  await app.openCamera();
  await expect(page.locator("video")).toHaveCSS("transform", "none");
});

test("the shutter blinks", async ({ app, page }) => {
  await app.openCamera();
  const blink = page.getByTestId("capture-blink");
  await blink.evaluate((element) => {
    const recordOpacity = () =>
      (window.hasBlinked ||= element.style.opacity > 0);
    new MutationObserver(recordOpacity).observe(element, { attributes: true });
  });
  await expect(async () => {
    await app.pressButtons("Quick-save to Inbox");
    await expect
      .poll(() => page.evaluate(() => window.hasBlinked), { timeout: 2000 })
      .toBe(true);
  }).toPass();
  await expect(blink).toHaveCSS("opacity", "0");
});

test("the corner thumbnail opens the last photo and releases the camera", async ({
  app,
  page,
}) => {
  await app.openCamera();
  const track = await page
    .locator("video")
    .evaluateHandle((video) => video.srcObject.getTracks()[0]);
  await app.pressButtons("Quick-save to Inbox", "Open last photo");
  await expect(app.getText("1 of 1")).toBeVisible();
  expect(await track.evaluate(({ readyState }) => readyState)).toBe("ended");
});

test("a camera that fails to start can be retried", async ({ app }) => {
  await app.failNextCameraStart();
  await app.pressButtons("Open camera");
  await expect(app.getText("The camera didn’t start")).toBeVisible();
  await app.pressButtons("Try again");
  await expect(app.getButton("Take photo")).toBeEnabled();
});

test("the permission panel gives way once access is granted", async ({
  app,
  context,
}) => {
  await app.denyCamera();
  await app.pressButtons("Open camera");
  await app.getButton("Open Settings").waitFor();
  await app.setForeground(false);
  await context.grantPermissions(["camera"]);
  await app.setForeground(true);
  await expect(app.getButton("Take photo")).toBeEnabled();
});
