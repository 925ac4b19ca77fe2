import type { Severity } from "@rubrica/clinical/alerts";
import type { Tone } from "../../theme";

export const SEVERITY_TONES: Record<Severity, Tone> = {
  major: "danger",
  moderate: "warning",
  minor: "neutral",
};
