import type { Patient } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { PatientForm } from "../../features/patients/components/PatientForm";
import { usePatient } from "../../features/patients/hooks/usePatient";
import type { MainScreenProps } from "../../types/navigation";

export function PatientFormScreen({
  navigation,
  route,
}: MainScreenProps<"PatientForm">): ReactElement {
  const { t } = useTranslation(["patients", "common"]);
  const { patientId: editedId, newPatientId, returnOnSave } = route.params;
  const [patientId] = useState(() => editedId ?? newPatientId ?? randomUUID());
  const { patient, query } = usePatient(editedId ?? null);

  // Fixed once loaded: a newer revision under older form values would overwrite another device's edit.
  const [base, setBase] = useState<Patient | null>(null);
  if (patient && !base && !query.isFetching) setBase(patient);

  function openPatient(id: string): void {
    if (editedId) navigation.push("PatientDetail", { patientId: id });
    else navigation.replace("PatientDetail", { patientId: id });
  }

  if (editedId && !base) {
    return (
      <Screen header={<ScreenHeader title={t("form.editTitle")} />}>
        <LoadStateCard subject={t("common:subjects.patient")} query={query} />
      </Screen>
    );
  }
  return (
    <PatientForm
      patientId={patientId}
      base={base}
      onSaved={editedId || returnOnSave ? navigation.goBack : () => openPatient(patientId)}
      onOpenExisting={openPatient}
      onMerge={(keptId) => navigation.replace("MergePatients", { keptId, duplicateId: patientId })}
    />
  );
}
