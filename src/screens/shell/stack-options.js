import { colors } from "../../components/theme.js";

/** Screens draw their own header. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
};
