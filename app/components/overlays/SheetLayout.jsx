import { useState } from "react";
import { FlatList, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useDisplay } from "../../context/displayContext";
import styles from "./SheetLayout.styles";

const MAX_LIST_HEIGHT_RATIO = 0.5;
const INITIAL_ITEM_COUNT = 6;

/**
 * Scrolls `children` and then `items`. `pinnedContent` stays in view; at large
 * text sizes, `heading` and `footer` scroll too where they can.
 */
export default function SheetLayout({
  heading,
  pinnedContent,
  items,
  renderItem,
  footer,
  createDragGesture,
  children,
}) {
  const { height, isLargeText } = useDisplay();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > viewportHeight + 1;
  const footerView = footer ? (
    <View style={styles.footer}>{footer}</View>
  ) : null;
  const isHeadingPinned = !isLargeText || Boolean(pinnedContent);
  // Below a long list, a scrolling footer would be out of reach.
  const isFooterPinned = !isLargeText || Boolean(items);
  const hasLimitedHeight = items?.length > 0 && !isLargeText;

  return (
    <>
      <GestureDetector gesture={createDragGesture()}>
        <View collapsable={false} style={styles.top}>
          <View style={styles.grabber} />
          {isHeadingPinned && heading}
          {pinnedContent}
        </View>
      </GestureDetector>
      <GestureDetector gesture={createDragGesture().enabled(!isScrollable)}>
        <View
          collapsable={false}
          style={[
            styles.body,
            hasLimitedHeight && { maxHeight: height * MAX_LIST_HEIGHT_RATIO },
          ]}
        >
          <FlatList
            data={items}
            renderItem={({ item }) => renderItem(item)}
            initialNumToRender={INITIAL_ITEM_COUNT}
            windowSize={3}
            scrollEnabled={isScrollable}
            keyboardShouldPersistTaps="handled"
            onLayout={(event) =>
              setViewportHeight(event.nativeEvent.layout.height)
            }
            onContentSizeChange={(_, measuredHeight) =>
              setContentHeight(measuredHeight)
            }
            contentContainerStyle={styles.content}
            ListHeaderComponent={
              <View style={styles.children}>
                {!isHeadingPinned && heading}
                {children}
              </View>
            }
            ListFooterComponent={isFooterPinned ? null : footerView}
          />
        </View>
      </GestureDetector>
      <View style={styles.bottom}>{isFooterPinned && footerView}</View>
    </>
  );
}
