import { setTimeout as sleep } from "node:timers/promises";

const STEP_COUNT = 12;
const STEP_MS = 16;
const REST_MS = 120;
const LONG_PRESS_MS = 900;

/** Moves fingers along `paths` of `[from, to]` points with real touch events. */
async function moveFingers(page, paths, holdMs = 0) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const getPoints = (fraction) =>
    paths.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));

  await dispatchTouch("touchStart", getPoints(0));
  await sleep(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++) {
    await dispatchTouch("touchMove", getPoints(step / STEP_COUNT));
    await sleep(STEP_MS);
  }
  // Lifting while moving starts a fling, and Chromium drops the tap that ends it.
  await sleep(REST_MS);
  await dispatchTouch("touchEnd", []);
  await session.detach();
}

export function dragFinger(page, from, to, holdMs) {
  return moveFingers(page, [[from, to]], holdMs);
}

export function holdFinger(page, point) {
  return dragFinger(page, point, point, LONG_PRESS_MS);
}

/** Moves two fingers horizontally from `startRadius` to `endRadius` of `center`. */
export function pinchFingers(page, center, startRadius, endRadius) {
  const getPath = (sign) =>
    [startRadius, endRadius].map((radius) => ({
      x: center.x + sign * radius,
      y: center.y,
    }));
  return moveFingers(page, [-1, 1].map(getPath));
}

/** Sends both taps at once, so that a slow machine cannot separate them. */
export async function doubleTap(page, { x, y }) {
  await Promise.all([page.touchscreen.tap(x, y), page.touchscreen.tap(x, y)]);
}

/** Waits until `locator` is stable and can be tapped, then returns its center. */
export async function getCenter(locator) {
  await locator.hover({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
