import { useNavigation } from "@react-navigation/native";
import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "../../../components/buttons/IconButton";
import { ListRow } from "../../../components/lists/ListRow";
import { IconTile } from "../../../components/primitives/IconTile";
import { Sheet } from "../../../components/sheets/Sheet";
import type { MainNavigation } from "../../../types/navigation";
import { useArchivePatient } from "../hooks/useArchivePatient";
import { DeletePatientSheet } from "./DeletePatientSheet";

type Props = { patient: Patient; canDelete: boolean };

export function PatientMenu({ patient, canDelete }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const { setArchived } = useArchivePatient();
  const [openSheet, setOpenSheet] = useState<"menu" | "delete" | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function openScreen(name: "PatientForm" | "RecordExport"): void {
    closeSheet();
    navigation.navigate(name, { patientId: patient.id });
  }

  function toggleArchived(): void {
    closeSheet();
    void setArchived(patient, !patient.archived);
  }

  function leaveDeletedPatient(): void {
    closeSheet();
    navigation.popToTop();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Patient options"
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <Sheet title="Patient options" subtitle={patient.name} onClose={closeSheet}>
          <View>
            <ListRow
              flat
              title="Edit patient"
              subtitle="Identity, allergies and contacts"
              leading={<IconTile icon="create-outline" />}
              onPress={() => openScreen("PatientForm")}
            />
            <ListRow
              flat
              title="Export record"
              subtitle="As a PDF, or for another system"
              leading={<IconTile icon="share-outline" />}
              onPress={() => openScreen("RecordExport")}
            />
            <ListRow
              flat
              title={patient.archived ? "Restore patient" : "Archive patient"}
              subtitle={
                patient.archived
                  ? "Show in your list again"
                  : "Hide from your list; history is kept"
              }
              leading={<IconTile icon="archive-outline" tone="neutral" />}
              onPress={toggleArchived}
            />
            {canDelete && (
              <ListRow
                flat
                title="Delete patient"
                subtitle="Possible until a document is issued"
                leading={<IconTile icon="trash-outline" tone="danger" />}
                onPress={() => setOpenSheet("delete")}
              />
            )}
          </View>
        </Sheet>
      )}
      {openSheet === "delete" && (
        <DeletePatientSheet
          patient={patient}
          onArchive={toggleArchived}
          onDeleted={leaveDeletedPatient}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
