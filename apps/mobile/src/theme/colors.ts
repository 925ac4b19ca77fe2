export const colors = {
  primary: "#277C7A",
  primaryTint: "#E8F8F3",
  accent: "#8FD7D2",
  featureCard: "#123B43",
  featureTile: "#26505A",
  page: "#F4F7FA",
  card: "#FFFFFF",
  cardBorder: "#E2E8F0",
  inputBorder: "#7B97BB",
  text: "#172338",
  textSecondary: "#60697D",
  textOnDark: "#FFFFFF",
  success: "#0C7E49",
  successTint: "#DFF7EA",
  warning: "#A45F05",
  warningTint: "#FFF3D6",
  danger: "#D01C10",
  dangerTint: "#FEE4E2",
  neutral: "#557078",
  neutralTint: "#E9F1F2",
  backdrop: "rgba(23, 35, 56, 0.45)",
  photoBackdrop: "#0B1119",
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  primary: { foreground: "primary", background: colors.primaryTint },
  success: { foreground: "success", background: colors.successTint },
  warning: { foreground: "warning", background: colors.warningTint },
  danger: { foreground: "danger", background: colors.dangerTint },
  neutral: { foreground: "neutral", background: colors.neutralTint },
} as const satisfies Record<string, { foreground: ColorName; background: string }>;

export type Tone = keyof typeof tones;
