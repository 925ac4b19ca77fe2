import { listAllMedicines, type MedicineList } from "@rubrica/clinical/medicines";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { StateCard } from "../../components/feedback/StateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { StopMedicineForm } from "../../features/medicines/components/StopMedicineForm";
import { useMedicines } from "../../features/medicines/hooks/useMedicines";
import type { StopTarget } from "../../features/medicines/hooks/useStopMedicineForm";
import { usePatient } from "../../features/patients/hooks/usePatient";
import type { MainScreenProps } from "../../types/navigation";

function findStopTarget(
  list: MedicineList,
  courseId: string,
  isLaterReaction: boolean,
): StopTarget | undefined {
  return listAllMedicines(list)
    .flatMap((medicine) =>
      medicine.courses.map((course) => ({ list, medicine, course, isLaterReaction })),
    )
    .find(({ course }) => course.id === courseId);
}

export function StopMedicineScreen({
  navigation,
  route,
}: MainScreenProps<"StopMedicine">): ReactElement {
  const { t } = useTranslation(["medicines", "common"]);
  const { patientId, courseId, isLaterReaction } = route.params;
  const { patient, query } = usePatient(patientId);
  const { list } = useMedicines(patientId);
  // Read once from the list that opened this screen: the stop changes it while the form still saves.
  const [target] = useState(() => list && findStopTarget(list, courseId, isLaterReaction));

  if (patient && target) return <StopMedicineForm patient={patient} target={target} />;
  return (
    <Screen header={<ScreenHeader title={t("stopCourse.title")} />}>
      {target ? (
        <LoadStateCard subject={t("common:subjects.patient")} query={query} />
      ) : (
        <StateCard
          icon="swap-horizontal"
          title={t("stop.changedTitle")}
          message={t("stop.changedMessage")}
          action={{ label: t("stop.goBack"), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
