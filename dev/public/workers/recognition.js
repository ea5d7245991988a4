// Text recognition with PaddleOCR's PP-OCRv4 models, in place of ML Kit.
import { expose } from "/vendor/comlink.mjs";
import * as ort from "/vendor/ort.wasm.min.mjs";
import { DetectionService, normalizeInputToRgb } from "/vendor/paddleocr.mjs";
import { readLine } from "./readLine.js";

const DETECTION_PIXEL_COUNT = 1280 * 960;

let modelsPromise;

async function loadModels() {
  ort.env.wasm.numThreads = 1;
  const createSession = (name) =>
    ort.InferenceSession.create(`/vendor/${name}.onnx`, {
      logSeverityLevel: 3,
    });
  const characters = (await (await fetch("/vendor/characters.txt")).text())
    .trimEnd()
    .split("\n");
  return {
    detector: new DetectionService(ort, await createSession("detection"), {
      maxSideLength: 4000,
    }),
    recognizer: {
      session: await createSession("recognition"),
      // The first class is the CTC blank and the last is the space.
      classes: ["", ...characters, " "],
    },
  };
}

/** Returns the corners of each text line, in the pixels of `bitmap`. */
async function detectLines(detector, bitmap) {
  const scale = Math.min(
    1,
    Math.sqrt(DETECTION_PIXEL_COUNT / (bitmap.width * bitmap.height)),
  );
  const [width, height] = [bitmap.width, bitmap.height].map((side) =>
    Math.ceil(side * scale),
  );
  const context = new OffscreenCanvas(width, height).getContext("2d");
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  const data = new Uint8Array(
    context.getImageData(0, 0, width, height).data.buffer,
  );
  const boxes = await detector.run(
    normalizeInputToRgb({ width, height, data }),
  );
  return boxes.map(({ points }) =>
    points.map(({ x, y }) => ({ x: x / scale, y: y / scale })),
  );
}

async function recognizeLines(blob) {
  const { detector, recognizer } = await (modelsPromise ??= loadModels());
  const bitmap = await createImageBitmap(blob);
  const lines = [];
  for (const corners of await detectLines(detector, bitmap)) {
    lines.push(await readLine(recognizer, bitmap, corners));
  }
  bitmap.close();
  return lines.filter(({ words }) => words.length > 0);
}

expose({ recognizeLines });
