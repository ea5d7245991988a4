import { View } from "react-native";
import {
  SheetContext,
  selectTopSheet,
  useSheetStore,
} from "../../context/sheetStore";
import useSaveFailureSheet from "../../hooks/camera/useSaveFailureSheet";
import styles from "./OverlayHost.styles";
import Toast from "./Toast";

/**
 * Draws sheets and toasts over `children`. Sheets are not native modals, since
 * iOS cannot present a system picker while a modal is closing.
 */
export default function OverlayHost({ children }) {
  const sheets = useSheetStore((state) => state.sheets);
  const topSheet = useSheetStore(selectTopSheet);
  useSaveFailureSheet();
  return (
    <>
      <View
        aria-hidden={Boolean(topSheet)}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {sheets.map(({ key, Content, props, ...sheet }) => (
        <SheetContext
          key={key}
          value={{ ...sheet, isTop: key === topSheet?.key }}
        >
          <Content {...props} closeSheet={sheet.closeSheet} />
        </SheetContext>
      ))}
      <Toast isAboveSheet={Boolean(topSheet)} />
    </>
  );
}
