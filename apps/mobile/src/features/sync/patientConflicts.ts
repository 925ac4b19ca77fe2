import type { PatientFields } from "@rubrica/clinical/patients";
import type { MergeConflicts } from "./patientChanges";
import { listPatientDetails } from "./patientDetails";

type Notice = { title: string; message: string };

/** One notice for each way in which the merged record differs from `edited`. */
export function describeConflicts(
  { keptAllergies, keptFieldNames, hasMergedNotes }: MergeConflicts,
  edited: PatientFields,
): Notice[] {
  const notices: Notice[] = [];
  if (keptAllergies.length > 0) {
    notices.push({
      title: `Allergy kept: ${keptAllergies.join(", ")}`,
      message:
        "Another device recorded it before your change arrived. Remove it again if it is wrong.",
    });
  }

  const unappliedDetails = listPatientDetails(edited).filter(({ name }) =>
    keptFieldNames.includes(name),
  );
  if (unappliedDetails.length > 0) {
    notices.push({
      title: `Not changed: ${unappliedDetails.map(({ label }) => label).join(", ")}`,
      message: [
        "Another device's change arrived first, and stays. Edit the patient if yours is right:",
        ...unappliedDetails.map(({ label, text }) => `${label}: ${text || "none"}`),
      ].join("\n"),
    });
  }

  if (hasMergedNotes) {
    notices.push({
      title: "Patient's notes changed on two devices",
      message: "The text from both was kept. Edit the patient to check it.",
    });
  }
  return notices;
}
