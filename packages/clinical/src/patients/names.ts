import type { PatientFields } from "./patient";

/** `name` is the civil name. */
export type PatientNames = Pick<PatientFields, "name" | "socialName">;

/** The name that screens and documents lead with. */
export function getDisplayName({ name, socialName }: PatientNames): string {
  return socialName ?? name;
}

/** The civil name where it differs from the display name, else null. */
export function getSecondaryName({ name, socialName }: PatientNames): string | null {
  return socialName && socialName.toLowerCase() !== name.toLowerCase() ? name : null;
}

/** The display name, then the civil name where it differs. */
export function listPatientNames(patient: PatientNames): string[] {
  const secondaryName = getSecondaryName(patient);
  return secondaryName ? [getDisplayName(patient), secondaryName] : [getDisplayName(patient)];
}
