import * as fc from "fast-check";
import { IDENTITY_ZOOM, scaleAboutPoint } from "../../app/utils/zoom";

const VIEWPORT = { width: 300, height: 400 };
const GEOMETRY = { viewport: VIEWPORT, content: VIEWPORT };

test("the content under the focal point stays there", () => {
  expect(
    scaleAboutPoint(IDENTITY_ZOOM, 2, { x: 50, y: -80 }, GEOMETRY),
  ).toEqual({ scale: 2, x: -50, y: 80 });
});

test("no sequence of pinches exposes the background", () => {
  const coordinate = fc.integer({ min: -500, max: 500 });
  const pinch = fc.record({
    scale: fc.double({ min: 0.1, max: 30, noNaN: true }),
    x: coordinate,
    y: coordinate,
  });
  const property = fc.property(fc.array(pinch), (pinches) => {
    const zoom = pinches.reduce(
      (current, { scale, ...focus }) =>
        scaleAboutPoint(current, scale, focus, GEOMETRY),
      IDENTITY_ZOOM,
    );
    expect(Math.abs(zoom.x)).toBeLessThanOrEqual(
      (VIEWPORT.width * zoom.scale - VIEWPORT.width) / 2,
    );
    expect(Math.abs(zoom.y)).toBeLessThanOrEqual(
      (VIEWPORT.height * zoom.scale - VIEWPORT.height) / 2,
    );
  });
  fc.assert(property, { seed: 1 });
});
