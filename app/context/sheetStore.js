import { createContext } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";
import { hideToast } from "./toastStore";

// A closed sheet stays mounted for this long: it animates out, and it blocks
// the second tap of a double tap from reaching the screen below.
const DOUBLE_TAP_MS = 320;

export const SheetContext = createContext(null);
export const useSheetStore = create(() => ({ sheets: [] }));

let nextKey = 0;
let lastPress = { viewRef: null, pageY: null, timestamp: 0 };

/** Records the control that may be opening or closing a sheet. */
export function recordPress(viewRef, pageY) {
  lastPress = { viewRef, pageY, timestamp: Date.now() };
}

export function selectTopSheet({ sheets }) {
  return sheets.findLast(({ isClosing }) => !isClosing);
}

function updateSheets(transformSheets) {
  useSheetStore.setState(({ sheets }) => ({ sheets: transformSheets(sheets) }));
}

/**
 * Shows `<Content {...props} closeSheet />` over the app. `result` resolves
 * with the argument of the first call to `closeSheet`.
 */
export function presentSheet(Content, props) {
  const key = nextKey++;
  const openerRef = lastPress.viewRef;
  let resolveResult;
  const result = new Promise((resolve) => {
    resolveResult = resolve;
  });

  function closeSheet(value) {
    if (!resolveResult) return;
    resolveResult(value);
    resolveResult = null;
    const blockedY =
      Date.now() - lastPress.timestamp < DOUBLE_TAP_MS ? lastPress.pageY : null;
    // A sheet that follows this one returns focus to the same control.
    lastPress = { ...lastPress, viewRef: openerRef };
    Keyboard.dismiss();
    updateSheets((sheets) =>
      sheets.map((sheet) =>
        sheet.key === key ? { ...sheet, isClosing: true, blockedY } : sheet,
      ),
    );
    setTimeout(updateSheets, DOUBLE_TAP_MS, (sheets) =>
      sheets.filter((sheet) => sheet.key !== key),
    );
  }

  Keyboard.dismiss();
  hideToast();
  updateSheets((sheets) => [
    ...sheets,
    { key, Content, props, openerRef, closeSheet },
  ]);
  return { result, closeSheet };
}

/** Resolves with the sheet's result, which is undefined if it is dismissed. */
export function openSheet(Content, props) {
  return presentSheet(Content, props).result;
}
