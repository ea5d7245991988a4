import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";

/**
 * Encodes `source` upright to a cache file, without metadata, and returns its
 * `{ uri, width, height }`. `size` and `rotation` are optional.
 */
export async function renderToFile(
  source,
  { format, quality = 1, size, rotation },
) {
  const context = ImageManipulator.manipulate(source);
  let image;
  try {
    if (size) context.resize(size);
    if (rotation) context.rotate(rotation);
    image = await context.renderAsync();
    return await image.saveAsync({ format, compress: quality });
  } finally {
    image?.release();
    context.release();
  }
}

/** Decodes at a reduced size; the manipulator always decodes every pixel. */
export async function decodeDownsampled(uri, longSide) {
  const image = await Image.loadAsync(uri, {
    maxWidth: longSide,
    maxHeight: longSide,
  });
  // loadAsync has no cache policy, and a cached copy would outlive the photo.
  await Image.clearDiskCache();
  return image;
}
