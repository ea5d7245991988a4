import { DAY_MS, formatDay, getDeviceDay } from "../../app/utils/dates";
import { createRandom } from "../random";
import { drawBackground, SURFACES } from "./surfaces";

const PICTURE_SIZE = { width: 900, height: 1200 };
const PADDING = 48;
const TITLE_CENTER_Y = 74;
const BODY_TOP = 150;
const INK_COLOR = "#23211e";

export function getCapturedAt({ date, daysAgo = 0 }) {
  return date ? new Date(date).getTime() : Date.now() - daysAgo * DAY_MS;
}

/** Draws `text` and returns it as a line of the `recognize` interface. */
function drawLine(context, text, left, centerY, fontSize) {
  context.fillText(text, left, centerY);
  const transform = context.getTransform();
  const getCorners = (start, end) => {
    const [x1, x2] = [start, end].map(
      (index) => left + context.measureText(text.slice(0, index)).width,
    );
    const [y1, y2] = [centerY - fontSize / 2, centerY + fontSize / 2];
    return [
      [x1, y1],
      [x2, y1],
      [x2, y2],
      [x1, y2],
    ].map(([x, y]) => transform.transformPoint({ x, y }));
  };
  const words = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    corners: getCorners(index, index + word.length),
  }));
  return { corners: getCorners(0, text.length), words };
}

/** In `rows`, "|" separates a left-aligned from a right-aligned cell. */
function drawText(context, surface, title, rows, rowHeight) {
  const { width, font, fontSize } = surface;
  const measureWidth = (text) => context.measureText(text).width;
  context.textBaseline = "middle";
  context.font = `bold ${fontSize * 1.2}px ${font}`;
  context.fillStyle = surface.titleColor ?? INK_COLOR;
  const lines = [
    drawLine(
      context,
      title,
      (width - measureWidth(title)) / 2,
      TITLE_CENTER_Y,
      fontSize * 1.2,
    ),
  ];

  context.fillStyle = INK_COLOR;
  rows.forEach((row, index) => {
    const [leftCell, rightCell = ""] = row.split("|");
    const centerY = BODY_TOP + (index + 0.5) * rowHeight;
    context.font = `${leftCell === "TOTAL" ? "bold " : ""}${fontSize}px ${font}`;
    lines.push(drawLine(context, leftCell, PADDING, centerY, fontSize));
    lines.push(
      drawLine(
        context,
        rightCell,
        width - PADDING - measureWidth(rightCell),
        centerY,
        fontSize,
      ),
    );
  });
  return lines.filter(({ words }) => words.length > 0);
}

/** Draws one entry of SAMPLE_PICTURES; returns its `canvas` and text `lines`. */
export function drawPicture(picture, scale = 1) {
  const { kind = "receipt", title, text = "" } = picture;
  const surface = SURFACES[kind];
  const nextRandom = createRandom(
    [...title].reduce(
      (seed, letter) => (seed * 31 + letter.codePointAt(0)) | 0,
      7,
    ),
  );
  const rows = text
    .replace("{date}", formatDay(getDeviceDay(getCapturedAt(picture))))
    .split("\n");
  const rowHeight = surface.fontSize * 1.55;
  const size = {
    width: surface.width,
    height: BODY_TOP + rows.length * rowHeight + surface.footerHeight,
  };

  const canvas = new OffscreenCanvas(
    PICTURE_SIZE.width * scale,
    PICTURE_SIZE.height * scale,
  );
  const context = canvas.getContext("2d");
  context.scale(scale, scale);
  drawBackground(context, PICTURE_SIZE, nextRandom);
  context.translate(PICTURE_SIZE.width / 2, PICTURE_SIZE.height / 2);
  context.rotate((nextRandom() - 0.5) * 0.14);
  context.translate(-size.width / 2, -size.height / 2);
  Object.assign(context, {
    shadowColor: "rgba(0, 0, 0, 0.55)",
    shadowBlur: 36,
    shadowOffsetY: 14,
  });
  surface.drawSurface(context, size, nextRandom);
  return { canvas, lines: drawText(context, surface, title, rows, rowHeight) };
}

/** Returns the picture's `lines` and the object URL of its JPEG as `uri`. */
export async function renderPictureFile(picture, scale) {
  const { canvas, lines } = drawPicture(picture, scale);
  const blob = await canvas.convertToBlob({
    type: "image/jpeg",
    quality: 0.92,
  });
  return { uri: URL.createObjectURL(blob), lines };
}
