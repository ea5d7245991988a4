// A zoom is `{ scale, x, y }`. Points are relative to the viewport's center.
export const IDENTITY_ZOOM = { scale: 1, x: 0, y: 0 };

const MAX_MAGNIFICATION = 8;
const TOGGLE_SCALE = 2.5;

/** Returns the size of `photo` scaled to fit inside `viewport`. */
export function fitSize(photo, viewport) {
  const scale = Math.min(
    viewport.width / photo.width,
    viewport.height / photo.height,
  );
  return { width: photo.width * scale, height: photo.height * scale };
}

function clampOffset(offset, contentLength, viewportLength) {
  "worklet";
  const limit = Math.max(0, (contentLength - viewportLength) / 2);
  return Math.min(limit, Math.max(-limit, offset));
}

/** Keeps the photo's edges from moving inside the viewport's. */
export function clampZoom({ scale, x, y }, { content, viewport }) {
  "worklet";
  return {
    scale,
    x: clampOffset(x, content.width * scale, viewport.width),
    y: clampOffset(y, content.height * scale, viewport.height),
  };
}

/** Scales `zoom` so that the content under `focus` stays there. */
export function scaleAboutPoint(zoom, requestedScale, focus, geometry) {
  "worklet";
  // A long receipt must first grow to the viewport's width.
  const maxScale =
    (MAX_MAGNIFICATION * geometry.viewport.width) / geometry.content.width;
  const scale = Math.min(maxScale, Math.max(1, requestedScale));
  const ratio = scale / zoom.scale;
  return clampZoom(
    {
      scale,
      x: focus.x - (focus.x - zoom.x) * ratio,
      y: focus.y - (focus.y - zoom.y) * ratio,
    },
    geometry,
  );
}

export function getToggledZoom(zoom, focus, geometry) {
  "worklet";
  if (zoom.scale > 1) return IDENTITY_ZOOM;
  const scale = Math.max(
    TOGGLE_SCALE,
    geometry.viewport.width / geometry.content.width,
  );
  return scaleAboutPoint(zoom, scale, focus, geometry);
}
