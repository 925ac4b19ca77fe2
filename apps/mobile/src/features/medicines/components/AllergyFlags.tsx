import { listAllergyFlags, type Medicine } from "@rubrica/clinical/medicines";
import { useMemo, type ReactElement } from "react";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useLocalPatient } from "../../patients/hooks/useLocalPatient";

type Props = { patientId: string; medicine: Medicine };

/** Checked on the phone, so that an allergy counts before it has synced. */
export function AllergyFlags({ patientId, medicine }: Props): ReactElement | null {
  const allergyTags = useLocalPatient(patientId)?.allergies;
  const allergyAlerts = useMemo(
    () => (allergyTags ? listAllergyFlags(medicine, allergyTags, "en") : medicine.allergyAlerts),
    [medicine, allergyTags],
  );
  if (allergyAlerts.length === 0) return null;
  const isMajor = allergyAlerts.some((alert) => alert.severity === "major");
  return (
    <AlertCard
      tone={isMajor ? "danger" : "warning"}
      title={isMajor ? "Matches an allergy" : "May cross-react"}
      message={allergyAlerts.map((alert) => alert.message).join("\n")}
    />
  );
}
