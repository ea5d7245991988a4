import { use } from "react";
import { Pressable, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetContext } from "../../context/sheetStore";
import useBackButton from "../../hooks/useBackButton";
import useSheetFocus from "../../hooks/useSheetFocus";
import useSheetMotion from "../../hooks/useSheetMotion";
import AppText from "../ui/AppText";
import styles from "./Sheet.styles";
import SheetLayout from "./SheetLayout";

/**
 * The frame of a component shown with `openSheet`. A swipe, the backdrop and
 * the back button call `onDismiss`, which by default closes with no result.
 */
export default function Sheet({
  title,
  accessory,
  hasAutoFocus,
  isDismissible = true,
  onDismiss,
  ...layoutProps
}) {
  const sheet = use(SheetContext);
  const insets = useSafeAreaInsets();
  const dismissSheet = () => isDismissible && (onDismiss ?? sheet.closeSheet)();
  const { createDragGesture, backdropStyle, panelStyle } = useSheetMotion(
    sheet.isClosing,
    dismissSheet,
  );
  const titleRef = useSheetFocus(sheet, hasAutoFocus);
  useBackButton(sheet.isTop, dismissSheet);

  const heading = (
    <View style={styles.heading}>
      <AppText
        ref={titleRef}
        role="heading"
        variant="title"
        style={styles.title}
      >
        {title}
      </AppText>
      {accessory}
    </View>
  );
  return (
    <>
      <View
        role="dialog"
        aria-label={title}
        aria-modal={sheet.isTop}
        aria-hidden={!sheet.isTop}
        onAccessibilityEscape={dismissSheet}
        style={[styles.layer, sheet.isClosing && styles.closing]}
      >
        <Animated.View style={[styles.scrim, backdropStyle]} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.column, { paddingTop: insets.top }]}
        >
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={dismissSheet}
            style={styles.backdrop}
          />
          <Animated.View
            style={[styles.panel, { paddingBottom: insets.bottom }, panelStyle]}
          >
            <SheetLayout
              heading={heading}
              createDragGesture={createDragGesture}
              {...layoutProps}
            />
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
      {Boolean(sheet.blockedY) && (
        <View
          collapsable={false}
          style={[styles.tapBlocker, { top: sheet.blockedY }]}
        />
      )}
    </>
  );
}
