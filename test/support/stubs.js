const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 20;

/** Returns a recognizer line of `text` at `left`, `top`, rotated about the origin. */
export function createLine(text, left, top, degrees = 0) {
  const [sine, cosine] = [Math.sin, Math.cos].map((compute) =>
    compute((degrees * Math.PI) / 180),
  );
  const getCorners = (start, length) => {
    const [x1, x2] = [start, start + length].map(
      (index) => left + index * CHARACTER_WIDTH,
    );
    const bottom = top + LINE_HEIGHT;
    return [
      [x1, top],
      [x2, top],
      [x2, bottom],
      [x1, bottom],
    ].map(([x, y]) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine }));
  };
  const words = [...text.matchAll(/\S+/g)].map((match) => ({
    text: match[0],
    corners: getCorners(match.index, match[0].length),
  }));
  return { corners: getCorners(0, text.length), words };
}

export function createLines(text) {
  return text
    .split("\n")
    .map((line, index) => createLine(line, 0, 2 * index * LINE_HEIGHT));
}

/** Returns a `recognize(uri)` that reads `text` from every photo. */
export function createFixedRecognizer(text) {
  return jest.fn(async () => createLines(text));
}

export function createEventRecorder() {
  const events = [];
  return { events, track: (...parameters) => events.push(...parameters) };
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) =>
    Object.assign(deferred, { resolve }),
  );
  return deferred;
}
