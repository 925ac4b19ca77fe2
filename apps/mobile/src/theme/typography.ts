import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { Figtree_800ExtraBold } from "@expo-google-fonts/figtree/800ExtraBold";

export const fontSources = {
  Figtree_500Medium,
  Figtree_700Bold,
  Figtree_800ExtraBold,
};

// Android ignores `fontWeight` for a font loaded at run time, so each weight is its own family.
const MEDIUM = "Figtree_500Medium";
const BOLD = "Figtree_700Bold";
const EXTRA_BOLD = "Figtree_800ExtraBold";

export const typography = {
  hero: { fontFamily: EXTRA_BOLD, fontSize: 26, lineHeight: 33 },
  screenTitle: { fontFamily: EXTRA_BOLD, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: EXTRA_BOLD, fontSize: 18, lineHeight: 24 },
  item: { fontFamily: EXTRA_BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: BOLD, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: BOLD, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const;

export type TextVariant = keyof typeof typography;

/** Headers do not scroll, so larger text there would crowd out the content. */
export const MAX_HEADER_FONT_SCALE = 1.2;

/** Text inside a chart must fit its marks. The text equivalent scales fully. */
export const MAX_CHART_FONT_SCALE = 1.2;
