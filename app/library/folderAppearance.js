// Ionicons glyph names, each with its screen reader label.
export const FOLDER_ICONS = {
  folder: "Folder",
  receipt: "Receipt",
  home: "House",
  school: "School",
  car: "Car",
  medkit: "Medical kit",
  construct: "Tools",
  "document-text": "Document",
  mail: "Letter",
  briefcase: "Briefcase",
  card: "Bank card",
  cash: "Cash",
  cart: "Shopping cart",
  pricetag: "Price tag",
  barcode: "Barcode",
  "shield-checkmark": "Shield",
  key: "Key",
  flash: "Electricity",
  water: "Water",
  flame: "Flame",
  "color-palette": "Paint",
  leaf: "Leaf",
  paw: "Paw",
  restaurant: "Cutlery",
  wine: "Wine",
  airplane: "Airplane",
  train: "Train",
  bicycle: "Bicycle",
  ticket: "Ticket",
  gift: "Gift",
  heart: "Heart",
  people: "People",
  book: "Book",
  calendar: "Calendar",
  laptop: "Laptop",
  "hardware-chip": "Chip",
  shirt: "Shirt",
  barbell: "Barbell",
  "musical-notes": "Music",
  cube: "Box",
};

export const FOLDER_COLORS = {
  "#ff8a5c": "Coral",
  "#5cc2ff": "Sky blue",
  "#7ddc8c": "Green",
  "#c49bff": "Violet",
  "#ffd45c": "Yellow",
  "#ff8fc0": "Pink",
  "#4fd8c8": "Teal",
  "#8fa2ff": "Indigo",
  "#d2a679": "Sand",
  "#b0b8c0": "Grey",
};

/** Cycles through the colors, so that neighboring folders differ. */
export function getDefaultAppearance(existingFolders) {
  const colors = Object.keys(FOLDER_COLORS);
  const userFolderCount = existingFolders.filter(
    ({ isInbox }) => !isInbox,
  ).length;
  return { icon: "folder", color: colors[userFolderCount % colors.length] };
}
