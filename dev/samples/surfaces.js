import { pickItem } from "../random";

const MONOSPACE = '"Liberation Mono", Menlo, Consolas, monospace';
const SANS_SERIF = '"Liberation Sans", Helvetica, Arial, sans-serif';
const SERIF = '"Liberation Serif", Georgia, serif';

const BACKGROUND_COLORS = [
  "#6b4a30",
  "#46525f",
  "#2f5445",
  "#75503f",
  "#3a4066",
  "#5b5b57",
];

function fillGradient(context, { width, height }, colors, radius) {
  const gradient = context.createLinearGradient(0, 0, width, height);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  context.fillStyle = gradient;
  context.beginPath();
  context.roundRect(0, 0, width, height, radius);
  context.fill();
  context.shadowColor = "transparent";
}

function drawReceiptPaper(context, size, nextRandom) {
  fillGradient(context, size, ["#f7f4ea", "#ebe6d8", "#f6f2e7", "#e6e0d0"], 0);
  context.beginPath();
  for (let x = 0; x <= size.width; x += 10) {
    context.lineTo(x, size.height - 1 + (x % 20 === 0 ? 0 : 10));
  }
  context.fill();
  context.fillStyle = "#33312d";
  for (let x = 130; x < size.width - 130; x += 9) {
    context.fillRect(x, size.height - 95, 2 + Math.floor(nextRandom() * 5), 56);
  }
}

function drawMetalPlate(context, size) {
  fillGradient(context, size, ["#aeb6bd", "#e2e7ea", "#b7bfc6", "#d3d9dd"], 22);
  context.fillStyle = "#747c84";
  for (const x of [24, size.width - 24]) {
    for (const y of [24, size.height - 24]) {
      context.beginPath();
      context.arc(x, y, 10, 0, 2 * Math.PI);
      context.fill();
    }
  }
}

function drawLetterPaper(context, size, nextRandom) {
  fillGradient(context, size, ["#fdfcf8", "#f1efe8"], 2);
  context.fillStyle = pickItem(nextRandom, ["#27548a", "#8a2f2f", "#2f7050"]);
  context.fillRect(48, 122, size.width - 96, 4);
  context.fillStyle = "rgba(0, 0, 0, 0.05)";
  context.fillRect(0, size.height / 3, size.width, 2);
  context.fillRect(0, (2 * size.height) / 3, size.width, 2);
}

function drawLabelPaper(context, size, nextRandom) {
  fillGradient(context, size, ["#ffffff", "#ececec"], 26);
  context.fillStyle = pickItem(nextRandom, [
    "#1c5fc0",
    "#14795a",
    "#b3372c",
    "#5a3d9c",
  ]);
  context.beginPath();
  context.roundRect(0, 0, size.width, 128, [26, 26, 0, 0]);
  context.fill();
}

function drawNotePaper(context, size) {
  fillGradient(context, size, ["#f8d95e", "#eec23f"], [2, 2, 30, 2]);
}

export const SURFACES = {
  receipt: {
    width: 620,
    footerHeight: 130,
    font: MONOSPACE,
    fontSize: 35,
    drawSurface: drawReceiptPaper,
  },
  plate: {
    width: 760,
    footerHeight: 40,
    font: SANS_SERIF,
    fontSize: 38,
    drawSurface: drawMetalPlate,
  },
  letter: {
    width: 740,
    footerHeight: 260,
    font: SERIF,
    fontSize: 36,
    drawSurface: drawLetterPaper,
  },
  label: {
    width: 720,
    footerHeight: 40,
    font: SANS_SERIF,
    fontSize: 40,
    titleColor: "#ffffff",
    drawSurface: drawLabelPaper,
  },
  note: {
    width: 600,
    footerHeight: 170,
    font: SERIF,
    fontSize: 50,
    drawSurface: drawNotePaper,
  },
};

/** Draws a lit table top with a grain. */
export function drawBackground(context, { width, height }, nextRandom) {
  const light = context.createRadialGradient(
    width * 0.35,
    height * 0.25,
    40,
    width / 2,
    height / 2,
    height,
  );
  light.addColorStop(0, pickItem(nextRandom, BACKGROUND_COLORS));
  light.addColorStop(1, "#14110f");
  context.fillStyle = light;
  context.fillRect(0, 0, width, height);
  for (let streak = 0; streak < 160; streak++) {
    context.fillStyle = `rgba(0, 0, 0, ${nextRandom() * 0.07})`;
    context.fillRect(nextRandom() * width, 0, 1 + nextRandom() * 6, height);
  }
}
