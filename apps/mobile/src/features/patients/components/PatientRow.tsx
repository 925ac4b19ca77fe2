import { formatAge, joinParts } from "@rubrica/clinical/common";
import {
  getAgeDate,
  getDisplayName,
  matchesPatientSearch,
  parsePatientSearch,
  type Patient,
} from "@rubrica/clinical/patients";
import { formatTaxId } from "@rubrica/clinical/printouts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { ListRow } from "../../../components/lists/ListRow";
import { Avatar } from "../../../components/primitives/Avatar";
import { Badge } from "../../../components/primitives/Badge";
import { useLanguage } from "../../../i18n/language";
import { useToday } from "../../../store/hooks";
import { useSyncBadge } from "../../sync/hooks/useSyncBadge";
import { formatBirthDate, formatCivilName } from "../patientLabels";

type Props = { patient: Patient; searchText?: string; onPress: () => void };

/** True when the search finds `patient` only through the civil name. */
function needsCivilName(patient: Patient, searchText: string): boolean {
  if (!patient.socialName) return false;
  const withoutCivilName = { ...patient, name: getDisplayName(patient) };
  return !matchesPatientSearch(withoutCivilName, parsePatientSearch(searchText));
}

export function PatientRow({ patient, searchText = "", onPress }: Props): ReactElement {
  const { t } = useTranslation(["patients", "common"]);
  const language = useLanguage();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const syncBadge = useSyncBadge(patient.id);
  const hasAllergies = patient.allergies.length > 0;
  const allergyBadge = { label: t("common:allergies"), tone: "danger" } as const;
  const deathBadge = patient.deathDate ? { label: t("deathNotice.badge") } : undefined;
  const badge = syncBadge ?? deathBadge ?? (hasAllergies ? allergyBadge : undefined);
  const { birthDate, taxId } = patient;
  const name = getDisplayName(patient);
  const civilNameLine = needsCivilName(patient, searchText) && formatCivilName(patient, language);
  const ageLine = joinParts([
    formatAge(birthDate, getAgeDate(patient, today), language),
    formatBirthDate(birthDate, language),
  ]);
  return (
    <ListRow
      title={name}
      subtitle={joinParts([ageLine, taxId && formatTaxId(taxId, language), civilNameLine], "\n")}
      leading={!isNarrow && <Avatar name={name} />}
      trailing={badge && <Badge {...badge} />}
      trailingLabel={joinParts(
        [syncBadge?.label, deathBadge?.label, hasAllergies && t("list.hasAllergies")],
        ", ",
      )}
      onPress={onPress}
    />
  );
}
