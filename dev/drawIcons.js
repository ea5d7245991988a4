import path from "node:path";
import { COLORS } from "../app/theme";
import { launchChromium } from "./node/browser";
import { ROOT_DIRECTORY } from "./node/paths";

const SIDE = 1024;

// A stepped chest on a 100-unit square, as [x, y, width] of each drawer.
const DRAWERS = [
  [69, 0, 31],
  [34.5, 34.5, 65.5],
  [0, 69, 48.25],
  [51.75, 69, 48.25],
];
const DRAWER_HEIGHT = 31;

// Android masks the outer third of an adaptive icon, so those marks are smaller.
const ICONS = [
  {
    name: "icon",
    markSize: 600,
    color: COLORS.accent,
    background: COLORS.background,
  },
  { name: "icon-foreground", markSize: 420, color: COLORS.accent },
  { name: "icon-monochrome", markSize: 420, color: "white" },
];

function drawDrawer([x, y, width]) {
  return `
    <rect x="${x}" y="${y}" width="${width}" height="${DRAWER_HEIGHT}" rx="6.5" fill="white"/>
    <path d="M${x + width / 2 - 6.5} ${y + 12.5} a6.5 6.5 0 0 0 13 0"
      fill="none" stroke="black" stroke-width="3.4" stroke-linecap="round"/>`;
}

function drawIcon({ markSize, color, background = "none" }) {
  const margin = (SIDE - markSize) / 2;
  return `
    <svg width="${SIDE}" height="${SIDE}" style="position: fixed; inset: 0; background: ${background}">
      <mask id="drawers">${DRAWERS.map(drawDrawer).join("")}</mask>
      <rect width="100" height="100" fill="${color}" mask="url(#drawers)"
        transform="translate(${margin - markSize * 0.03} ${margin - markSize * 0.03}) scale(${markSize / 100})"/>
    </svg>`;
}

async function writeIcons() {
  const browser = await launchChromium();
  const page = await browser.newPage({
    viewport: { width: SIDE, height: SIDE },
  });
  for (const icon of ICONS) {
    await page.setContent(drawIcon(icon));
    const filePath = path.join(ROOT_DIRECTORY, "assets", `${icon.name}.png`);
    await page.screenshot({ path: filePath, omitBackground: !icon.background });
  }
  await browser.close();
}

writeIcons();
