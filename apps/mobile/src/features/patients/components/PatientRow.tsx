import { formatAge, formatShortDate, joinParts } from "@rubrica/clinical/common";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { Avatar } from "../../../components/Avatar";
import { Badge } from "../../../components/Badge";
import { ListRow } from "../../../components/ListRow";
import { useToday } from "../../../store/hooks";
import { useSyncBadge } from "../hooks/useSyncBadge";

const ALLERGY_BADGE = { label: "Allergies", tone: "danger" } as const;

type Props = { patient: Patient; onPress: () => void };

export function PatientRow({ patient, onPress }: Props): ReactElement {
  const today = useToday();
  const syncBadge = useSyncBadge(patient.id);
  const hasAllergies = patient.allergies.length > 0;
  const badge = syncBadge ?? (hasAllergies ? ALLERGY_BADGE : undefined);
  const { name, birthDate, taxId } = patient;
  const ageLine = joinParts([formatAge(birthDate, today), formatShortDate(birthDate)]);
  return (
    <ListRow
      title={name}
      subtitle={joinParts([ageLine, taxId], "\n")}
      leading={<Avatar name={name} />}
      trailing={badge && <Badge {...badge} />}
      trailingLabel={joinParts([syncBadge?.label, hasAllergies && "Has allergies"], ", ")}
      onPress={onPress}
    />
  );
}
