import { isPlanActive } from "@rubrica/clinical/dentistry";
import { getDisplayName } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../components/feedback/StaleDataNotice";
import { StateCard } from "../../components/feedback/StateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { RowGroup } from "../../components/lists/RowGroup";
import { Card } from "../../components/primitives/Card";
import { ArchivePlanButton } from "../../features/dentistry/components/ArchivePlanButton";
import { PlanProgress } from "../../features/dentistry/components/PlanProgress";
import { PlanRowCheckbox } from "../../features/dentistry/components/PlanRowCheckbox";
import { useTreatmentPlans } from "../../features/dentistry/hooks/useTreatmentPlans";
import { cacheNote } from "../../features/history/api";
import { useTimeline } from "../../features/history/hooks/useTimeline";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { UnsyncedWorkNotice } from "../../features/sync/components/UnsyncedWorkNotice";
import { useAppDispatch } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function TreatmentPlanScreen({
  navigation,
  route,
}: MainScreenProps<"TreatmentPlan">): ReactElement {
  const { t } = useTranslation("dentistry");
  const { patientId, firstPlanId } = route.params;
  const dispatch = useAppDispatch();
  const { patient, query: patientQuery } = usePatient(patientId);
  const { plans, query } = useTreatmentPlans(patientId);
  const { entries } = useTimeline(patientId, undefined);
  const plan = plans?.find((candidate) => candidate.firstPlanId === firstPlanId);
  const header = (
    <ScreenHeader title={t("plan.title")} subtitle={patient && getDisplayName(patient)} />
  );

  function openNote(noteId: string): void {
    const note = entries.find(({ id }) => id === noteId);
    if (note?.type === "note") dispatch(cacheNote(patientId, note));
    navigation.navigate("NoteDetail", { patientId, noteId });
  }

  if (!patient || !plans) {
    return (
      <Screen header={header}>
        <LoadStateCard subject={t("plan.subject")} query={patient ? query : patientQuery} />
      </Screen>
    );
  }
  if (!plan) {
    return (
      <Screen header={header}>
        <StateCard
          icon="close-circle-outline"
          title={t("plan.cancelledTitle")}
          message={t("plan.cancelledMessage")}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <StaleDataNotice subject={t("plan.subject")} query={query} />
      <Card>
        <PlanProgress plan={plan} />
        <Button
          compact
          variant="tinted"
          icon="document-text-outline"
          label={t("plan.openDocument")}
          onPress={() => navigation.navigate("DocumentDetail", { documentId: plan.id })}
        />
        {plan.isArchived && <ArchivePlanButton patient={patient} plan={plan} />}
      </Card>
      <RowGroup title={t("plan.rows")}>
        {plan.rows.map((row, rowIndex) => (
          <PlanRowCheckbox
            key={`${plan.id}.${rowIndex}`}
            patient={patient}
            target={{ plan, row, rowIndex }}
            onOpenNote={openNote}
          />
        ))}
      </RowGroup>
      {isPlanActive(plan) && <ArchivePlanButton patient={patient} plan={plan} />}
      <UnsyncedWorkNotice />
    </Screen>
  );
}
