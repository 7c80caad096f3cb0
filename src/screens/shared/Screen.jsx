import { useFocusEffect } from "expo-router";
import { createContext, useCallback, useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Dock } from "../../components/Dock.jsx";
import { FormScrollView } from "../../components/FormScrollView.jsx";
import { Header } from "../../components/Header.jsx";
import { colors, commonStyles, spacing } from "../../components/theme.js";
import { ToastOffsetContext } from "../../components/ToastHost.jsx";
import { SyncStatusBar } from "../sync/SyncStatusBar.jsx";
import { goBack } from "./navigation.js";

/** Height of the tab bar under the screen, or 0 outside the tabs. */
export const TabBarHeightContext = createContext(0);

/**
 * The frame of a screen: header, sync status bar, content and dock.
 *
 * @param {object} props
 * @param {string} [props.title] Without it, there is no header.
 * @param {Function | null} [props.onBack] Null hides the back button.
 * @param {boolean} [props.isScrollable] False for content that scrolls itself or fills the screen.
 * @param {number} [props.floatingControlsHeight] Height of buttons at the bottom of the content.
 */
export function Screen({
  title,
  onBack = goBack,
  onClose,
  headerRight,
  hasSyncStatus = true,
  isScrollable = true,
  floatingControlsHeight = 0,
  contentStyle = styles.content,
  dock,
  children,
}) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(TabBarHeightContext);
  const setToastOffset = useContext(ToastOffsetContext);
  const [dockHeight, setDockHeight] = useState(0);
  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  const toastOffset = tabBarHeight + (dock ? dockHeight : bottomInset) + floatingControlsHeight;

  useFocusEffect(useCallback(() => setToastOffset(toastOffset), [setToastOffset, toastOffset]));

  return (
    <View
      style={[
        styles.screen,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: dock ? 0 : bottomInset,
        },
      ]}
    >
      {title !== undefined && (
        <Header title={title} onBack={onBack} onClose={onClose}>
          {headerRight}
        </Header>
      )}
      {hasSyncStatus && <SyncStatusBar />}
      {isScrollable ? (
        <FormScrollView dockHeight={dockHeight} contentStyle={contentStyle}>
          {children}
        </FormScrollView>
      ) : (
        <View style={commonStyles.fill}>{children}</View>
      )}
      {dock && (
        <Dock bottomInset={bottomInset} tabBarHeight={tabBarHeight} onHeightChange={setDockHeight}>
          {dock}
        </Dock>
      )}
    </View>
  );
}

/** Content with the screen's margins, for a screen that does not use the default scroll view. */
export function ScreenContent({ children }) {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    ...commonStyles.contentColumn,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
