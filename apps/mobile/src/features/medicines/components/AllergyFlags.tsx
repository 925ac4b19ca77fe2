import type { Medicine } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { AlertCard } from "../../../components/AlertCard";

type Props = { medicine: Medicine };

export function AllergyFlags({ medicine: { allergyAlerts } }: Props): ReactElement | null {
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
