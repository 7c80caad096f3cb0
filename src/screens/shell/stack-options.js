import { colors } from "../../components/theme.js";

/** Screens draw their own header. */
export const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which competes with panning a map.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.background },
};
