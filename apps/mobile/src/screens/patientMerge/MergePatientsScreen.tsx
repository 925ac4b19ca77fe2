import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { showToast } from "../../components/feedback/Toast";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useGetMergePreviewQuery } from "../../features/patientMerge/api";
import { MergeReview } from "../../features/patientMerge/components/MergeReview";
import type { MainScreenProps } from "../../types/navigation";

export function MergePatientsScreen({
  navigation,
  route,
}: MainScreenProps<"MergePatients">): ReactElement {
  const { t } = useTranslation("patientMerge");
  const { keptId: firstId, duplicateId: secondId } = route.params;
  const [keptId, setKeptId] = useState(firstId);
  const duplicateId = keptId === firstId ? secondId : firstId;
  const query = useGetMergePreviewQuery({ keptId, duplicateId });
  const header = <ScreenHeader title={t("title")} subtitle={t("compare.subtitle")} />;

  function leaveMerge(kept: Patient): void {
    showToast(t("merged"));
    if (!navigation.isFocused()) return;
    const previousName = navigation.getState().routes.at(-2)?.name;
    if (previousName === "ChooseDuplicate" || previousName === "PatientDetail")
      navigation.popTo("PatientDetail", { patientId: kept.id });
    else navigation.goBack();
  }

  // `data` keeps the earlier preview on screen while a change of sides loads.
  if (!query.data) {
    return (
      <Screen header={header}>
        <LoadStateCard subject={t("compare.subject")} query={query} />
      </Screen>
    );
  }
  return (
    <MergeReview
      header={header}
      preview={query.data}
      query={query}
      firstId={firstId}
      onChooseKept={setKeptId}
      onMerged={leaveMerge}
    />
  );
}
