import type { ToothState } from "@rubrica/clinical/dentistry";
import type { IconName } from "../../components/primitives/Icon";
import type { Tone } from "../../theme";

export const TOOTH_STATUSES = ["planned", "treated", "missing", "recorded"] as const;
export type ToothStatus = (typeof TOOTH_STATUSES)[number];

/** Each has its own icon, so that none depends on colour. */
export const STATUS_APPEARANCES: Record<ToothStatus, { icon: IconName; tone: Tone }> = {
  planned: { icon: "hourglass", tone: "warning" },
  treated: { icon: "checkmark-sharp", tone: "primary" },
  missing: { icon: "close-sharp", tone: "neutral" },
  recorded: { icon: "document-text", tone: "neutral" },
};

/** "missing" replaces "treated", and "recorded" shows only on a tooth with no other status. */
export function listToothStatuses(state: ToothState | undefined): ToothStatus[] {
  const statuses: ToothStatus[] = [];
  if (state?.isMissing) statuses.push("missing");
  else if (state?.isTreated) statuses.push("treated");
  if (state?.isPlanned) statuses.push("planned");
  return statuses.length === 0 && state?.hasRecords ? ["recorded"] : statuses;
}
