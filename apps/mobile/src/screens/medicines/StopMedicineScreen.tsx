import {
  listAllMedicines,
  type Course,
  type Medicine,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import { useState, type ReactElement } from "react";
import { LoadStateCard } from "../../components/LoadStateCard";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { StateCard } from "../../components/StateCard";
import { StopMedicineForm } from "../../features/medicines/components/StopMedicineForm";
import { useMedicines } from "../../features/medicines/hooks/useMedicines";
import { usePatient } from "../../features/patients/hooks/usePatient";
import type { MainScreenProps } from "../../types/navigation";

type StopTarget = { medicine: Medicine; course: Course };

function findStopTarget(list: MedicineList, courseId: string): StopTarget | undefined {
  return listAllMedicines(list)
    .flatMap((medicine) => medicine.courses.map((course) => ({ medicine, course })))
    .find(({ course }) => course.id === courseId);
}

export function StopMedicineScreen({
  navigation,
  route,
}: MainScreenProps<"StopMedicine">): ReactElement {
  const { patientId, courseId } = route.params;
  const { patient, query } = usePatient(patientId);
  const { list } = useMedicines(patientId);
  // Read once from the list that opened this screen: the stop changes it while the form still saves.
  const [target] = useState(() => list && findStopTarget(list, courseId));

  if (patient && target) return <StopMedicineForm patient={patient} {...target} />;
  return (
    <Screen header={<ScreenHeader title="Stop medicine" />}>
      {target ? (
        <LoadStateCard subject="the patient" query={query} />
      ) : (
        <StateCard
          icon="swap-horizontal"
          title="This medicine has changed"
          message="Go back and choose it again from the updated list."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
