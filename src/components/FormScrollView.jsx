import { createContext, useCallback, useRef } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { commonStyles, spacing } from "./theme.js";

/** `revealView(view)` of the enclosing FormScrollView, or null. */
export const RevealViewContext = createContext(null);

// Fields that fail together ask to be revealed within this time, and the topmost one wins.
const REVEAL_DELAY_MS = 50;

/**
 * A scroll view that keeps the focused input above the keyboard and can reveal a field's error.
 *
 * @param {object} props
 * @param {number} props.dockHeight Height of the buttons that rise with the keyboard.
 */
export function FormScrollView({ dockHeight, contentStyle, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const offsetsRef = useRef([]);

  const revealView = useCallback((view) => {
    view.measureLayout(contentRef.current, (left, top) => {
      offsetsRef.current.push(top);
      if (offsetsRef.current.length > 1) return;
      setTimeout(() => {
        scrollRef.current?.scrollTo({
          y: Math.max(0, Math.min(...offsetsRef.current) - spacing.lg),
        });
        offsetsRef.current = [];
      }, REVEAL_DELAY_MS);
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={dockHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      style={commonStyles.fill}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
