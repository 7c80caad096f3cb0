import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { commonStyles, spacing } from "./theme.js";

// By default FlashList scrolls to hide rows that are inserted at the top, such as a new event.
const KEEP_SCROLL_OFFSET = { disabled: true };

function getItemId(item) {
  return item.id;
}

/** A FlashList of items with an `id`, inside the screen's margins. It mounts visible rows only. */
export function VirtualList(props) {
  return (
    <View style={styles.container}>
      <FlashList
        keyExtractor={getItemId}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        contentContainerStyle={styles.content}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...commonStyles.contentColumn, flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
