import { formatAge, joinParts } from "@rubrica/clinical/common";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { ListRow } from "../../../components/lists/ListRow";
import { Avatar } from "../../../components/primitives/Avatar";
import { Badge } from "../../../components/primitives/Badge";
import { useToday } from "../../../store/hooks";
import { useSyncBadge } from "../../sync/hooks/useSyncBadge";
import { formatBirthDate } from "../patientLabels";

const ALLERGY_BADGE = { label: "Allergies", tone: "danger" } as const;

type Props = { patient: Patient; onPress: () => void };

export function PatientRow({ patient, onPress }: Props): ReactElement {
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const syncBadge = useSyncBadge(patient.id);
  const hasAllergies = patient.allergies.length > 0;
  const badge = syncBadge ?? (hasAllergies ? ALLERGY_BADGE : undefined);
  const { name, birthDate, taxId } = patient;
  const ageLine = joinParts([formatAge(birthDate, today), formatBirthDate(birthDate)]);
  return (
    <ListRow
      title={name}
      subtitle={joinParts([ageLine, taxId], "\n")}
      leading={!isNarrow && <Avatar name={name} />}
      trailing={badge && <Badge {...badge} />}
      trailingLabel={joinParts([syncBadge?.label, hasAllergies && "Has allergies"], ", ")}
      onPress={onPress}
    />
  );
}
