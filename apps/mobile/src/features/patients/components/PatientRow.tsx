import { formatAge, joinParts } from "@rubrica/clinical/common";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { ListRow } from "../../../components/lists/ListRow";
import { Avatar } from "../../../components/primitives/Avatar";
import { Badge } from "../../../components/primitives/Badge";
import { useLanguage } from "../../../i18n/language";
import { useToday } from "../../../store/hooks";
import { useSyncBadge } from "../../sync/hooks/useSyncBadge";
import { formatBirthDate } from "../patientLabels";

type Props = { patient: Patient; onPress: () => void };

export function PatientRow({ patient, onPress }: Props): ReactElement {
  const { t } = useTranslation(["patients", "common"]);
  const language = useLanguage();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const syncBadge = useSyncBadge(patient.id);
  const hasAllergies = patient.allergies.length > 0;
  const allergyBadge = { label: t("common:allergies"), tone: "danger" } as const;
  const badge = syncBadge ?? (hasAllergies ? allergyBadge : undefined);
  const { name, birthDate, taxId } = patient;
  const ageLine = joinParts([
    formatAge(birthDate, today, language),
    formatBirthDate(birthDate, language),
  ]);
  return (
    <ListRow
      title={name}
      subtitle={joinParts([ageLine, taxId], "\n")}
      leading={!isNarrow && <Avatar name={name} />}
      trailing={badge && <Badge {...badge} />}
      trailingLabel={joinParts([syncBadge?.label, hasAllergies && t("list.hasAllergies")], ", ")}
      onPress={onPress}
    />
  );
}
