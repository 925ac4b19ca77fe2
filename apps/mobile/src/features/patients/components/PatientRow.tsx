import { formatAge, formatShortDate, joinParts } from "@rubrica/clinical/common";
import type { Patient } from "@rubrica/clinical/patients";
import type { ComponentProps, ReactElement } from "react";
import { Avatar } from "../../../components/Avatar";
import { Badge } from "../../../components/Badge";
import { ListRow } from "../../../components/ListRow";
import { useToday } from "../../../store/hooks";
import type { PatientEntry } from "../../../store/outboxEntries";
import { usePatientOutboxEntry } from "../hooks/useLocalPatient";

function getBadge(
  patient: Patient,
  entry?: PatientEntry,
): ComponentProps<typeof Badge> | undefined {
  if (entry?.rejection) return { label: "Could not sync", tone: "danger" };
  if (entry) return { label: "On this phone", tone: "warning" };
  if (patient.archived) return { label: "Archived" };
  return patient.allergies.length > 0 ? { label: "Allergy", tone: "danger" } : undefined;
}

type Props = { patient: Patient; onPress: () => void };

export function PatientRow({ patient, onPress }: Props): ReactElement {
  const today = useToday();
  const badge = getBadge(patient, usePatientOutboxEntry(patient.id));
  const { name, birthDate, taxId } = patient;
  const ageLine = joinParts([formatAge(birthDate, today), formatShortDate(birthDate)]);
  return (
    <ListRow
      title={name}
      subtitle={joinParts([ageLine, taxId], "\n")}
      leading={<Avatar name={name} />}
      trailing={badge && <Badge {...badge} />}
      trailingLabel={badge?.label}
      onPress={onPress}
    />
  );
}
