import UPNG from "upng-js";
import { encodeImage } from "../saving/photoFiles";

const PROBE_SIZE = { width: 64, height: 64 };
const OPAQUE = 255;
// Resampling can round the alpha of an opaque pixel down.
const MIN_OPAQUE_ALPHA = 250;

async function decodePixels(library, image, size) {
  const { bytes, width, height } = await encodeImage(library, image, {
    format: "png",
    size,
  });
  const [rgba] = UPNG.toRGBA8(UPNG.decode(bytes));
  return { pixels: new Uint8Array(rgba), width, height };
}

/** Tests a small copy, so that opaque screenshots are never decoded in JS. */
export async function hasTransparency(library, image) {
  const { pixels } = await decodePixels(library, image, PROBE_SIZE);
  return pixels.some(
    (value, index) => index % 4 === 3 && value < MIN_OPAQUE_ALPHA,
  );
}

/** Returns 255 (white), or 0 (black) if the visible pixels are almost white. */
function chooseBackground(pixels) {
  let brightnessSum = 0;
  let alphaSum = 0;
  for (let index = 0; index < pixels.length; index += 4) {
    const alpha = pixels[index + 3];
    brightnessSum +=
      alpha * Math.min(pixels[index], pixels[index + 1], pixels[index + 2]);
    alphaSum += alpha;
  }
  return brightnessSum > 0.98 * 255 * alphaSum ? 0 : 255;
}

/**
 * Returns `image` composited on a solid background, as PNG bytes. JPEG has no
 * alpha, and Android's encoder would put dark text on black.
 */
export async function flattenTransparency(library, image, size) {
  const { pixels, width, height } = await decodePixels(library, image, size);
  const background = chooseBackground(pixels);
  for (let index = 0; index < pixels.length; index += 4) {
    const opacity = pixels[index + 3] / OPAQUE;
    for (let channel = index; channel < index + 3; channel++) {
      pixels[channel] = Math.round(
        pixels[channel] * opacity + background * (1 - opacity),
      );
    }
    pixels[index + 3] = OPAQUE;
  }
  return new Uint8Array(UPNG.encode([pixels.buffer], width, height, 0));
}
