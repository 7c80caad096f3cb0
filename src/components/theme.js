export const colors = {
  primary: "#1D4A35",
  primaryTint: "#E0EBE1",
  logoAccent: "#F0701E",
  background: "#F5F4EE",
  surface: "#FFFFFF",
  border: "#DDDED4",
  chipBorder: "#B4BAB0",
  inputBorder: "#858E83",
  text: "#16201A",
  secondaryText: "#55615A",
  inverseText: "#FFFFFF",
  inverseSecondaryText: "#CFD8D1",
  overdue: "#C4271F",
  position: "#1560D4",
  goodFix: "#1E8E43",
  weakFix: "#B36B00",
  mapBackground: "#ECEDE4",
  mapLabel: "rgba(255, 255, 255, 0.88)",
  mapGrid: "#D0D4C6",
  viewerBackground: "#0D110E",
  scrim: "rgba(13, 17, 14, 0.55)",
};

/** Text and background pairs for statuses. */
export const tones = {
  green: { text: "#17622F", background: "#DDF0E1" },
  grey: { text: "#3F4943", background: "#E4E6E1" },
  blue: { text: "#124FAE", background: "#DDE9FB" },
  amber: { text: "#764700", background: "#FCEBC8" },
  red: { text: "#A31E17", background: "#FBE1DE" },
};

export const assetTypeColors = {
  trap: "#0B6678",
  bait_station: "#6B3FB8",
  marker: "#8F5B00",
  other: "#4F5D69",
};

export const fonts = {
  regular: "Rubik_400Regular",
  medium: "Rubik_500Medium",
  bold: "Rubik_700Bold",
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { input: 12, card: 16, sheet: 24, round: 999 };

export const sizes = { touchTarget: 48, mainAction: 56, contentMaxWidth: 720 };

/** Styles that several components share. */
export const commonStyles = {
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  listHeader: { gap: spacing.md, paddingVertical: spacing.md },
  struckThrough: { textDecorationLine: "line-through" },
  centered: { alignItems: "center", justifyContent: "center" },
  /** Keeps lines readable on a tablet. */
  contentColumn: { width: "100%", maxWidth: sizes.contentMaxWidth, alignSelf: "center" },
  raised: { boxShadow: "0 2px 6px rgba(13, 17, 14, 0.25)" },
};
