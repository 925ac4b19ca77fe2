import type { Severity } from "@rubrica/clinical/alerts";
import type { Tone } from "../../theme";

export const SEVERITY_STYLES: Record<Severity, { label: string; tone: Tone }> = {
  major: { label: "Major", tone: "danger" },
  moderate: { label: "Moderate", tone: "warning" },
  minor: { label: "Minor", tone: "neutral" },
};
