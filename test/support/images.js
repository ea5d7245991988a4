import { decode, encode } from "jpeg-js";

export const PICTURE = { width: 48, height: 64 };

export function createJpeg({ width, height } = PICTURE, shade = 128) {
  const data = Buffer.alloc(width * height * 4, shade);
  return new Uint8Array(encode({ width, height, data }).data);
}

export function getJpegSize(bytes) {
  const { width, height } = decode(bytes);
  return { width, height };
}

export function getRenderedSize(
  sourceSize,
  { size = sourceSize, rotation = 0 },
) {
  const { width, height } = size;
  return rotation % 180 === 0
    ? { width, height }
    : { width: height, height: width };
}

/** Returns an `images` service that writes real, blank JPEGs of the right size. */
export function createImageCodec(files) {
  let fileCount = 0;
  return {
    async renderToFile(source, options) {
      const sourceSize =
        typeof source === "string"
          ? getJpegSize(await files.readBytes(source))
          : source;
      const size = getRenderedSize(sourceSize, options);
      const uri = files.getStagingUri(`encoded-${fileCount++}.jpg`);
      await files.writeBytes(uri, createJpeg(size));
      return { uri, ...size };
    },
  };
}
