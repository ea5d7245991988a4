export const COLORS = {
  background: "#000000",
  surface: "rgba(255, 255, 255, 0.07)",
  sheet: "#151515",
  toast: "#2a2a2a",
  border: "rgba(255, 255, 255, 0.14)",
  scrim: "rgba(0, 0, 0, 0.55)",
  badge: "rgba(0, 0, 0, 0.72)",
  transparent: "rgba(0, 0, 0, 0)",
  text: "#f5f5f5",
  muted: "#a7a7a7",
  faint: "#555555",
  accent: "#ffaa00",
  accentFill: "rgba(255, 170, 0, 0.16)",
  highlight: "rgba(255, 170, 0, 0.3)",
  glow: "rgba(255, 170, 0, 0.55)",
  onAccent: "#000000",
  danger: "#ff7a70",
  dangerFill: "rgba(255, 122, 112, 0.14)",
};

/** Returns the six-digit `hexColor` at the 16% opacity of active fills. */
export function getFillColor(hexColor) {
  return `${hexColor}29`;
}

export const SPACING = {
  hairline: 2,
  tight: 4,
  gap: 7,
  inner: 12,
  margin: 16,
  section: 24,
};

export const RADII = {
  mark: 3,
  badge: 10,
  control: 13,
  card: 17,
  sheet: 24,
  shutter: 30,
  pill: 999,
};

export const BORDERS = { thin: 1, selected: 2, ring: 4 };

export const SIZES = {
  tinyIcon: 13,
  smallIcon: 16,
  mediumIcon: 20,
  icon: 24,
  largeIcon: 32,
  progressBar: 6,
  badge: 36,
  touchTarget: 44,
  field: 48,
  row: 56,
  shutter: 80,
  recentTile: 80,
  smallTile: 88,
  largeTile: 136,
  photoInfo: 190,
  cameraControls: 190,
  preview: 260,
  maxTextWidth: 320,
};

export const PORTRAIT_RATIO = 3 / 4;

export const OPACITIES = { pressed: 0.55, disabled: 0.35 };

export const DURATIONS = { blink: 200, transition: 220, shrink: 280 };

export const FONTS = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

// As in the system's own type scale, headings grow less than body text.
export const TYPOGRAPHY = {
  largeTitle: { fontFamily: FONTS.bold, fontSize: 30, maxScale: 1.5 },
  title: { fontFamily: FONTS.bold, fontSize: 20, maxScale: 2.4 },
  heading: { fontFamily: FONTS.semibold, fontSize: 16, maxScale: 2.4 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15 },
  body: { fontFamily: FONTS.regular, fontSize: 15 },
  small: { fontFamily: FONTS.regular, fontSize: 14 },
  caption: { fontFamily: FONTS.regular, fontSize: 12.5 },
};

export const LINE_HEIGHT_RATIO = 1.35;
// Limits text in fixed chrome, such as toolbars and calendar cells.
export const COMPACT_MAX_SCALE = 1.3;
