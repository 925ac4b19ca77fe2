import { joinParts } from "../common";
import type { PrescriptionItem } from "./items";

/** "Losartan 50 mg", or "Prednisone 40 mg → 20 mg" for steps of several strengths. */
export function formatStepsName(steps: Pick<PrescriptionItem, "drugName" | "strength">[]): string {
  const strengths = steps
    .map((step) => step.strength)
    .filter((strength, index, all) => strength !== all[index - 1]);
  return joinParts([steps[0]?.drugName, joinParts(strengths, " → ")], " ");
}
