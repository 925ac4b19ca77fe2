import { formatAge, formatShortDate, joinParts } from "@rubrica/clinical/common";
import type { Patient } from "@rubrica/clinical/patients";
import type { ComponentProps, ReactElement } from "react";
import { Avatar } from "../../../components/Avatar";
import { Badge } from "../../../components/Badge";
import { ListRow } from "../../../components/ListRow";
import { useToday } from "../../../store/hooks";
import { useSyncBadge } from "../hooks/useSyncBadge";

function getRecordBadge(patient: Patient): ComponentProps<typeof Badge> | undefined {
  if (patient.archived) return { label: "Archived" };
  return patient.allergies.length > 0 ? { label: "Allergy", tone: "danger" } : undefined;
}

type Props = { patient: Patient; onPress: () => void };

export function PatientRow({ patient, onPress }: Props): ReactElement {
  const today = useToday();
  const badge = useSyncBadge(patient.id) ?? getRecordBadge(patient);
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
