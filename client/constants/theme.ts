import type { TextStyle } from "react-native";

export type ColorScheme = "light" | "dark";

const darkPalette = {
  background: "#050510",
  surface: "#101126",
  surfaceRaised: "#1A1C38",
  border: "#262948",
  text: "#F0F4FF",
  textMuted: "#9AA3B8",
  accent: "#00E88A",
  info: "#2FD8F5",
  warning: "#FFB300",
  danger: "#FF6B7A",
  onAccent: "#04140C",
  statusAvailable: "#00E88A",
  statusOccupied: "#FFB300",
  statusOutOfService: "#FF6B7A",
  statusUnknown: "#9AA3B8",
  onHero: "#F0F4FF",
  onHeroMuted: "#B9C6D6",
  onHeroAccent: "#5CF2B4",
  scrim: "#000000B3",
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

const lightPalette: Palette = {
  background: "#F0F6F3",
  surface: "#FFFFFF",
  surfaceRaised: "#E6EFEA",
  border: "#D5DED9",
  text: "#14181C",
  textMuted: "#56606B",
  accent: "#04704F",
  info: "#0B6A84",
  warning: "#9A4A06",
  danger: "#B91C1C",
  onAccent: "#FFFFFF",
  statusAvailable: "#04704F",
  statusOccupied: "#9A4A06",
  statusOutOfService: "#B91C1C",
  statusUnknown: "#56606B",
  onHero: darkPalette.onHero,
  onHeroMuted: darkPalette.onHeroMuted,
  onHeroAccent: darkPalette.onHeroAccent,
  scrim: "#14181C80",
};

export const palettes: Record<ColorScheme, Palette> = {
  dark: darkPalette,
  light: lightPalette,
};

export const heroGradient = ["#063B2E", "#08304A", "#141A4A"] as const;

/** A road sign looks the same in both themes. */
export const speedSignColors = {
  ring: "#D61F26",
  face: "#FFFFFF",
  text: "#14181C",
} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  tile: 12,
  input: 16,
  card: 20,
  sheet: 24,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  iconTile: 40,
  maxContentWidth: 680,
} as const;

/** Centres content on a tablet. */
export const contentColumn = {
  width: "100%",
  maxWidth: sizes.maxContentWidth,
  alignSelf: "center",
} as const;

/** PostScript names of the fonts that `app.config.ts` embeds. */
export const fontFamilies = {
  regular: "Exo2-Regular",
  semiBold: "Exo2-SemiBold",
  bold: "Exo2-Bold",
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 64, lineHeight: 72 },
  amount: { fontFamily: fontFamilies.bold, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 24, lineHeight: 30 },
  subheading: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 18,
    lineHeight: 24,
  },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 16,
    lineHeight: 22,
  },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  detailStrong: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 14,
    lineHeight: 19,
  },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
  },
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export type Tone = "accent" | "info" | "warning" | "danger" | "neutral";

export function getToneColor(colors: Palette, tone: Tone): string {
  return tone === "neutral" ? colors.textMuted : colors[tone];
}

/** Returns `color`, given as `#RRGGBB`, at 14% opacity. */
export function createTint(color: string): string {
  return `${color}24`;
}
