import { Tensor } from "/vendor/ort.wasm.min.mjs";

const INPUT_HEIGHT = 48;
const MIN_INPUT_WIDTH = 96;
const VERTICAL_ASPECT_RATIO = 1.5;
// The model was trained mostly on Chinese, and under-predicts spaces.
const SPACE_PROBABILITY_THRESHOLD = 0.05;
const MIN_LINE_CONFIDENCE = 0.5;

const getDistance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

function interpolatePoint(from, to, fraction) {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

/** Draws the line upright; `textWidth` excludes the padding of `tensor`. */
function cropLine(bitmap, [topLeft, topRight, , bottomLeft]) {
  const textWidth = Math.ceil(
    (INPUT_HEIGHT * getDistance(topLeft, topRight)) /
      getDistance(topLeft, bottomLeft),
  );
  const width = Math.max(MIN_INPUT_WIDTH, textWidth);
  const lineToBitmap = new DOMMatrix([
    (topRight.x - topLeft.x) / textWidth,
    (topRight.y - topLeft.y) / textWidth,
    (bottomLeft.x - topLeft.x) / INPUT_HEIGHT,
    (bottomLeft.y - topLeft.y) / INPUT_HEIGHT,
    topLeft.x,
    topLeft.y,
  ]);
  const context = new OffscreenCanvas(width, INPUT_HEIGHT).getContext("2d");
  context.imageSmoothingQuality = "high";
  context.setTransform(lineToBitmap.inverse());
  context.drawImage(bitmap, 0, 0);

  const { data } = context.getImageData(0, 0, width, INPUT_HEIGHT);
  const pixelCount = width * INPUT_HEIGHT;
  const planes = new Float32Array(3 * pixelCount);
  for (let pixel = 0; pixel < pixelCount; pixel++) {
    if (pixel % width >= textWidth) continue;
    for (let channel = 0; channel < 3; channel++) {
      planes[channel * pixelCount + pixel] =
        data[4 * pixel + channel] / 127.5 - 1;
    }
  }
  return {
    tensor: new Tensor(planes, [1, 3, INPUT_HEIGHT, width]),
    width,
    textWidth,
  };
}

/** Greedy CTC decoding. Each word has the range of steps that emitted it. */
function decodeWords({ data, dims: [, stepCount, classCount] }, classes) {
  const words = [];
  const confidences = [];
  let word = null;
  let previousClass = 0;
  for (let step = 0; step < stepCount; step++) {
    const probabilities = data.subarray(
      step * classCount,
      (step + 1) * classCount,
    );
    let bestClass = 0;
    for (let index = 1; index < classCount; index++) {
      if (probabilities[index] > probabilities[bestClass]) bestClass = index;
    }
    if (classes[bestClass].trim() === "") {
      if (probabilities.at(-1) > SPACE_PROBABILITY_THRESHOLD) word = null;
    } else if (bestClass !== previousClass) {
      if (!word) words.push((word = { text: "", firstStep: step }));
      word.text += classes[bestClass];
      word.lastStep = step;
      confidences.push(probabilities[bestClass]);
    }
    previousClass = bestClass;
  }
  const confidence = confidences.reduce(
    (sum, value) => sum + value / confidences.length,
    0,
  );
  return { words, stepCount, confidence };
}

async function readOrientedLine({ session, classes }, bitmap, corners) {
  const { tensor, width, textWidth } = cropLine(bitmap, corners);
  const outputs = await session.run({ [session.inputNames[0]]: tensor });
  const { words, stepCount, confidence } = decodeWords(
    outputs[session.outputNames[0]],
    classes,
  );

  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const getFraction = (step) =>
    Math.min(1, Math.max(0, (step * width) / stepCount / textWidth));
  const locateWord = ({ text, firstStep, lastStep }) => {
    // A character is emitted near its center and is about three steps wide.
    const [start, end] = [firstStep - 1, lastStep + 2].map(getFraction);
    return {
      text,
      corners: [
        interpolatePoint(topLeft, topRight, start),
        interpolatePoint(topLeft, topRight, end),
        interpolatePoint(bottomLeft, bottomRight, end),
        interpolatePoint(bottomLeft, bottomRight, start),
      ],
    };
  };
  return {
    corners,
    confidence,
    words: confidence >= MIN_LINE_CONFIDENCE ? words.map(locateWord) : [],
  };
}

/** Reads the line at `corners`. A tall box is also tried sideways both ways. */
export async function readLine(recognizer, bitmap, corners) {
  const isTall =
    getDistance(corners[0], corners[3]) >
    VERTICAL_ASPECT_RATIO * getDistance(corners[0], corners[1]);
  let bestLine = null;
  for (const turnCount of isTall ? [0, 1, 3] : [0]) {
    const turnedCorners = [
      ...corners.slice(turnCount),
      ...corners.slice(0, turnCount),
    ];
    const line = await readOrientedLine(recognizer, bitmap, turnedCorners);
    if (!bestLine || line.confidence > bestLine.confidence) bestLine = line;
  }
  return bestLine;
}
