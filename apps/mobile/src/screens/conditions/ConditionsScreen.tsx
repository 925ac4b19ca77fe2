import { getDisplayName } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../components/feedback/StaleDataNotice";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ConditionList } from "../../features/conditions/components/ConditionList";
import { useConditions } from "../../features/conditions/hooks/useConditions";
import { useLocalPatient } from "../../features/patients/hooks/useLocalPatient";
import { ConflictNotices } from "../../features/sync/components/ConflictNotices";
import type { MainScreenProps } from "../../types/navigation";

export function ConditionsScreen({
  route,
  navigation,
}: MainScreenProps<"Conditions">): ReactElement {
  const { t } = useTranslation("conditions");
  const { patientId } = route.params;
  const patient = useLocalPatient(patientId);
  const { conditions, query } = useConditions(patientId);

  return (
    <Screen
      header={
        <ScreenHeader title={t("list.title")} subtitle={patient && getDisplayName(patient)} />
      }
      footer={
        <Button
          icon="add"
          label={t("form.newTitle")}
          onPress={() => navigation.navigate("ConditionForm", { patientId })}
        />
      }
    >
      <ConflictNotices patientId={patientId} />
      <StaleDataNotice subject={t("list.subject")} query={query} />
      {conditions ? (
        <ConditionList conditions={conditions} />
      ) : (
        <LoadStateCard subject={t("list.subject")} query={query} />
      )}
    </Screen>
  );
}
