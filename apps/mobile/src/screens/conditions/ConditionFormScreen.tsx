import type { Condition } from "@rubrica/clinical/conditions";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { StateCard } from "../../components/feedback/StateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ConditionForm } from "../../features/conditions/components/ConditionForm";
import { useConditions } from "../../features/conditions/hooks/useConditions";
import { usePatient } from "../../features/patients/hooks/usePatient";
import type { MainScreenProps } from "../../types/navigation";

export function ConditionFormScreen({ route }: MainScreenProps<"ConditionForm">): ReactElement {
  const { t } = useTranslation(["conditions", "common"]);
  const { patientId, conditionId } = route.params;
  const { patient, query: patientQuery } = usePatient(patientId);
  const { conditions, knownConditions, query } = useConditions(conditionId ? patientId : null);

  // Kept as it was first seen, so that a refetch cannot hide another device's edit from the merge.
  const [base, setBase] = useState<Condition | null>(null);
  const condition = knownConditions.find(({ id }) => id === conditionId);
  if (condition && condition.id !== base?.id) setBase(condition);

  if (patient && base?.id === conditionId) {
    return <ConditionForm key={conditionId} patient={patient} base={base} />;
  }
  return (
    <Screen
      header={<ScreenHeader title={conditionId ? t("form.editTitle") : t("form.newTitle")} />}
    >
      {!patient && <LoadStateCard subject={t("common:subjects.patient")} query={patientQuery} />}
      {patient && !conditions && <LoadStateCard subject={t("list.subject")} query={query} />}
      {patient && conditions && (
        <StateCard
          icon="remove-circle-outline"
          title={t("form.missingTitle")}
          message={t("form.missingMessage")}
        />
      )}
    </Screen>
  );
}
