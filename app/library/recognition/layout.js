// A fragment joins a row if their centers differ by less than this fraction
// of the smaller height.
const ROW_TOLERANCE = 0.6;
const MAX_SKEW_DIFFERENCE = Math.PI / 8;

const BOX_FIELDS = [
  "start",
  "end",
  "centerX",
  "centerY",
  "width",
  "height",
  "degrees",
];

/** Converts four corners, clockwise from the top left, to a rotated box. */
function measureCorners([topLeft, topRight, bottomRight, bottomLeft]) {
  return {
    centerX: (topLeft.x + bottomRight.x) / 2,
    centerY: (topLeft.y + bottomRight.y) / 2,
    width: Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y),
    height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
    angle: Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x),
  };
}

/** Returns the median angle, weighted by width: short lines measure poorly. */
function estimateSkew(boxes) {
  let remainingWidth = boxes.reduce((total, { width }) => total + width, 0) / 2;
  const median = [...boxes]
    .sort((left, right) => left.angle - right.angle)
    .find(({ width }) => (remainingWidth -= width) <= 0);
  return median?.angle ?? 0;
}

function sharesRow(left, right) {
  const height = Math.min(left.height, right.height);
  const horizontalGap =
    Math.abs(left.x - right.x) - (left.width + right.width) / 2;
  return (
    Math.abs(left.y - right.y) < height * ROW_TOLERANCE &&
    Math.cos(left.angle - right.angle) > Math.cos(MAX_SKEW_DIFFERENCE) &&
    horizontalGap > -height
  );
}

/** Returns the words of each printed row, such as an item and its price. */
function groupRows(lines) {
  const boxes = lines.map(({ corners, words }) => ({
    ...measureCorners(corners),
    words,
  }));
  const skew = estimateSkew(boxes);
  const fragments = boxes
    .map((box) => ({
      ...box,
      x: box.centerX * Math.cos(skew) + box.centerY * Math.sin(skew),
      y: box.centerY * Math.cos(skew) - box.centerX * Math.sin(skew),
    }))
    .sort((left, right) => left.y - right.y);

  const rows = [];
  for (const fragment of fragments) {
    if (rows.at(-1)?.every((other) => sharesRow(other, fragment))) {
      rows.at(-1).push(fragment);
    } else {
      rows.push([fragment]);
    }
  }
  return rows.map((row) =>
    row.sort((left, right) => left.x - right.x).flatMap(({ words }) => words),
  );
}

/**
 * Arranges the recognizer's lines, `{ corners?, words: [{ text, corners? }] }`,
 * as `text`. Each of `wordBoxes` locates the range `start` to `end` in pixels.
 */
export function layOutText(lines) {
  const rows = [
    ...groupRows(lines.filter(({ corners }) => corners)),
    ...lines.filter(({ corners }) => !corners).map(({ words }) => words),
  ];
  const wordBoxes = [];
  let text = "";
  for (const words of rows) {
    words.forEach((word, index) => {
      if (text !== "") text += index === 0 ? "\n" : " ";
      const start = text.length;
      text += word.text;
      if (!word.corners) return;
      const { angle, ...box } = measureCorners(word.corners);
      wordBoxes.push({
        start,
        end: text.length,
        ...box,
        degrees: (angle * 180) / Math.PI,
      });
    });
  }
  return { text, wordBoxes };
}

export function serializeWordBoxes(wordBoxes) {
  return JSON.stringify(
    wordBoxes.map((box) => BOX_FIELDS.map((field) => Math.round(box[field]))),
  );
}

export function parseWordBoxes(json) {
  return JSON.parse(json ?? "[]").map((values) =>
    Object.fromEntries(
      BOX_FIELDS.map((field, index) => [field, values[index]]),
    ),
  );
}
