import type { TextStyle } from "react-native";

export const color = {
  ground: "#FCFAF7",
  card: "#F2F0E8",
  hairline: "#DDDDDD",
  accent: "#F4C753",
  accentTint: "#FFE9B1",
  ink: "#1E1E1E",
  inkSoft: "#625845",
  toggle: "#2C2C2C",
  onDark: "#FCFAF7",
  danger: "#B3261E",
  success: "#2E6B3F",
  successTint: "#DFEBDD",
  /** The ring of a low score, on its dark ground. */
  low: "#F08A6C",
  /** Outlines a garment color, which may be as pale as the ground or as dark as a chip. */
  swatchEdge: "rgba(128, 122, 110, 0.4)",
  scrim: "rgba(30, 30, 30, 0.6)",
} as const;

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;
export const radius = { card: 12, sheet: 20, pill: 999 } as const;
export const size = { touch: 44, button: 52, column: 560 } as const;

export const font = {
  regular: "Jakarta400",
  medium: "Jakarta500",
  semibold: "Jakarta600",
  bold: "Jakarta700",
} as const;

export const typeScale = {
  display: { fontFamily: font.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { fontFamily: font.bold, fontSize: 24, lineHeight: 31, letterSpacing: -0.3 },
  heading: { fontFamily: font.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
