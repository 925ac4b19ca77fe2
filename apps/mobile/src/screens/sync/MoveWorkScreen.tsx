import { joinParts } from "@rubrica/clinical/common";
import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { showToast } from "../../components/Toast";
import { PatientPicker } from "../../features/patients/components/PatientPicker";
import { formatAgeAndSex, formatBirthDate } from "../../features/patients/patientLabels";
import { AlreadySyncedCard } from "../../features/sync/components/AlreadySyncedCard";
import { getKindDefinition } from "../../features/sync/kinds";
import { canMoveEntry, moveEntry } from "../../features/sync/patientWork";
import { useAppDispatch, useAppSelector, useToday } from "../../store/hooks";
import { getEntryPatient } from "../../store/outboxEntries";
import type { MainScreenProps } from "../../types/navigation";

const TITLE = "Move to a patient";

export function MoveWorkScreen({ route, navigation }: MainScreenProps<"MoveWork">): ReactElement {
  const { entryId } = route.params;
  const dispatch = useAppDispatch();
  const today = useToday();
  const entry = useAppSelector(({ outbox }) => outbox.entries[entryId]);
  const [target, setTarget] = useState<Patient | null>(null);

  if (!entry || !canMoveEntry(entry)) {
    return (
      <Screen header={<ScreenHeader title={TITLE} />}>
        <AlreadySyncedCard />
      </Screen>
    );
  }

  const { patientId, patientName } = getEntryPatient(entry);
  const { title } = getKindDefinition(entry.kind).describeEntry(entry);

  const selectPatient = (patient: Patient): void => {
    if (patient.id === patientId) showToast("Choose another patient.", "error");
    else if (entry.kind !== "patient") setTarget(patient);
    else navigation.navigate("ComparePatients", { entryId, existingId: patient.id });
  };

  const confirmMove = (patient: Patient): void => {
    dispatch(moveEntry(entry, patient));
    showToast(`Moved to ${patient.name}`);
    navigation.goBack();
  };

  return (
    <Screen disableScroll header={<ScreenHeader title={TITLE} subtitle={title} />}>
      <PatientPicker onSelect={selectPatient} />
      {target && (
        <ConfirmSheet
          title={`Move to ${target.name}?`}
          message={[
            joinParts([formatAgeAndSex(target, today), formatBirthDate(target.birthDate)]),
            `${title}\nIt was written for ${patientName}.`,
          ].join("\n\n")}
          confirmLabel="Move"
          onConfirm={() => confirmMove(target)}
          onClose={() => setTarget(null)}
        />
      )}
    </Screen>
  );
}
