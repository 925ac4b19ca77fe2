import { joinParts } from "../common";
import type { PatientFields } from "./patient";

export type Guardian = Pick<PatientFields, "guardianName" | "guardianRelationship">;

/** "Rita Souza (Mother)". Empty when the patient has no guardian. */
export function formatGuardian({ guardianName, guardianRelationship }: Partial<Guardian>): string {
  return joinParts([guardianName, guardianRelationship && `(${guardianRelationship})`], " ");
}
